const PLAIN_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^-?[1-9]\d{0,2}([.,' ]\d{3})+$/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

// Arabic-Indic digits end in the hexadecimal digit of their value.
const normalizeDigits = text =>
    text
        .normalize('NFKC')
        .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
        .replace('\u066b', '.')
        .trim();

/** Comma and period are both decimal separators. Returns null for empty text and NaN for unreadable text. */
export const parseDecimal = text => {
    const digits = normalizeDigits(text);
    if (digits === '') {
        return null;
    }
    return PLAIN_NUMBER_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;
};

/** Reads `1,200` and `1.200` as 1200. Returns null for empty text and NaN for anything but an integer. */
export const parseInteger = text => {
    const digits = normalizeDigits(text);
    if (GROUPED_INTEGER_PATTERN.test(digits)) {
        return Number(digits.replace(/[.,' ]/g, ''));
    }
    const value = parseDecimal(digits);
    return value === null || Number.isInteger(value) ? value : NaN;
};

export const roundTo = (value, decimalCount) => {
    const factor = 10 ** decimalCount;
    return Math.round(value * factor) / factor;
};

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Formats for display, with thousands separators and no trailing zeros. */
export const formatNumber = (value, decimalCount = 0) => {
    const [integerPart, fraction] = String(roundTo(value, decimalCount)).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
    return fraction ? `${groupedPart}.${fraction}` : groupedPart;
};
