import { checkPastDate, checkQuantityRange, collectErrors } from './validation.js';

const CIRCUMFERENCE = { quantity: 'length', range: { min: 10, max: 250 } };

const RULES_BY_TYPE = {
    weight: { quantity: 'mass', range: { min: 20, max: 400 } },
    bodyFat: { quantity: 'percent', range: { min: 2, max: 70 } },
    waist: CIRCUMFERENCE,
    hips: CIRCUMFERENCE,
    chest: CIRCUMFERENCE,
    arm: CIRCUMFERENCE,
    thigh: CIRCUMFERENCE,
    leanMass: { quantity: 'mass', range: { min: 10, max: 400 } },
};

export const MEASUREMENT_TYPES = Object.keys(RULES_BY_TYPE);

/** Returns the quantity that the functions of units.js take. */
export const getMeasurementQuantity = type => RULES_BY_TYPE[type].quantity;

export const checkMeasurementValue = (metricValue, type, units) =>
    checkQuantityRange(metricValue, RULES_BY_TYPE[type].range, getMeasurementQuantity(type), units);

/** An edit passes `storedDate`, which stays valid even if it is ahead of `today` in a new time zone. */
export const validateMeasurement = ({ type, value, date }, { today, units = 'metric', storedDate }) =>
    collectErrors({
        value: checkMeasurementValue(value, type, units),
        date: date !== storedDate && checkPastDate(date, today),
    });

const hasPrecedence = (measurement, other) =>
    measurement.source === other.source
        ? new Date(measurement.createdAt) > new Date(other.createdAt)
        : measurement.source === 'manual';

/** Returns one measurement of `type` per date, earliest first: a manual one over a device's, then the newest. */
export const listDailyMeasurements = (measurements, type) => {
    const measurementsByDate = new Map();
    for (const measurement of measurements) {
        const other = measurementsByDate.get(measurement.date);
        if (measurement.type === type && (!other || hasPrecedence(measurement, other))) {
            measurementsByDate.set(measurement.date, measurement);
        }
    }
    return [...measurementsByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
};

export const findLatestMeasurement = (measurements, type) => listDailyMeasurements(measurements, type).at(-1);
