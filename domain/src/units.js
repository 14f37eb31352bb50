// Values are stored in metric, unrounded. A quantity is 'mass' (kg), 'length' (cm) or 'percent'.
import { formatNumber, parseDecimal, roundTo } from './numbers.js';

const PERCENT = { label: '%', factor: 1, decimalCount: 1 };

const UNITS = {
    metric: {
        mass: { label: 'kg', factor: 1, decimalCount: 2 },
        length: { label: 'cm', factor: 1, decimalCount: 1 },
        percent: PERCENT,
    },
    imperial: {
        mass: { label: 'lb', factor: 2.2046, decimalCount: 1 },
        length: { label: 'in', factor: 0.3937, decimalCount: 1 },
        percent: PERCENT,
    },
};

export const getUnitLabel = (quantity, units) => UNITS[units][quantity].label;

export const toDisplayValue = (metricValue, quantity, units) => {
    const { factor, decimalCount } = UNITS[units][quantity];
    return roundTo(metricValue * factor, decimalCount);
};

export const toMetricValue = (displayValue, quantity, units) => displayValue / UNITS[units][quantity].factor;

export const formatQuantity = (metricValue, quantity, units) =>
    `${formatNumber(toDisplayValue(metricValue, quantity, units), 2)} ${getUnitLabel(quantity, units)}`;

/** Returns the text that an input field shows for `metricValue`. */
export const toInputText = (metricValue, quantity, units) =>
    metricValue === null ? '' : String(toDisplayValue(metricValue, quantity, units));

/**
 * Returns the metric value of typed text: null when empty, NaN when unreadable. Text that equals the
 * displayed `storedValue` returns `storedValue` itself, so display rounding never changes stored data.
 */
export const parseQuantity = (text, quantity, units, storedValue = null) => {
    const displayValue = parseDecimal(text);
    if (displayValue === null) {
        return null;
    }
    const isUnedited = storedValue !== null && displayValue === toDisplayValue(storedValue, quantity, units);
    return isUnedited ? storedValue : toMetricValue(displayValue, quantity, units);
};

/** Converts a metric range for display, rounding inward so that both limits are accepted when typed. */
export const toDisplayRange = ({ min, max }, quantity, units) => {
    const { factor } = UNITS[units][quantity];
    const toTenths = value => roundTo(value * factor * 10, 6);
    return { min: Math.ceil(toTenths(min)) / 10, max: Math.floor(toTenths(max)) / 10 };
};
