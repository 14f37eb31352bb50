import { getTimeZone } from 'react-native-localize';

// Hermes caches the time zone at launch, so it is read from the platform.
export default { now: Date.now, getTimezone: getTimeZone };
