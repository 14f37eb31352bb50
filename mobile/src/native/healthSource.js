// The app's own native module: ios/Matside/Health/ and android/app/src/main/java/app/matside/health/.
// The shapes of its samples are documented in domain/src/healthSamples.js.
import { NativeModules, Platform } from 'react-native';

const { HealthSource } = NativeModules;

/**
 * A data group is `activity`, `body` or `nutrition`. Access is `granted`, `denied`, `unavailable`,
 * `updateRequired` (Health Connect), or `unknown`: HealthKit does not reveal whether reading was allowed.
 * A range is `{ startTime, endTime }` in epoch milliseconds, and starts at a local midnight.
 */
export default {
    provider: Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect',
    /** Shows the platform's permission sheet, and returns the access. */
    connect: dataGroup => HealthSource.connect(dataGroup),
    getAccess: dataGroup => HealthSource.getAccess(dataGroup),
    /** Opens the place where the user grants access, or installs Health Connect. */
    openSettings: () => HealthSource.openSettings(),
    readSteps: ({ startTime, endTime }) => HealthSource.readSteps(startTime, endTime),
    readWorkouts: ({ startTime, endTime }) => HealthSource.readWorkouts(startTime, endTime),
    readSleep: ({ startTime, endTime }) => HealthSource.readSleep(startTime, endTime),
    readNutrition: ({ startTime, endTime }) => HealthSource.readNutrition(startTime, endTime),
    readBodyMeasurements: ({ startTime, endTime }) => HealthSource.readBodyMeasurements(startTime, endTime),
};
