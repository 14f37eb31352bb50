import { isValidTimezone } from './timezones.js';
import {
    checkMaxLength,
    checkOptionalIntegerRange,
    checkRequiredText,
    collectErrors,
    countCharacters,
} from './validation.js';

export const CODE_LENGTH = 6;
export const PASSWORD_LENGTH = { min: 10, max: 128 };
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_INJURIES_LENGTH = 1000;
const REMINDER_MINUTES_RANGE = { min: 0, max: 1440 };

// Excludes the characters that would let one address name several recipients in a mail header.
const EMAIL_PATTERN = /^[^\s@,;:<>()"\\]+@([^\s@,;:<>()"\\.]+\.)+[^\s@,;:<>()"\\.]+$/;

export const normalizeEmail = email => email.trim().toLowerCase();

/** Connect, invite and reset codes ignore case, spaces and hyphens. */
export const normalizeCode = code => code.replace(/[\s-]/g, '').toUpperCase();

export const checkEmail = email =>
    checkMaxLength(email.trim(), MAX_EMAIL_LENGTH) ??
    (EMAIL_PATTERN.test(email.trim()) ? null : 'Enter an email address like name@example.com');

export const checkNewPassword = password =>
    countCharacters(password) < PASSWORD_LENGTH.min
        ? `Use at least ${PASSWORD_LENGTH.min} characters`
        : checkMaxLength(password, PASSWORD_LENGTH.max);

export const checkCode = code =>
    normalizeCode(code).length === CODE_LENGTH ? null : `Enter all ${CODE_LENGTH} characters`;

export const validateNewCredentials = ({ email, password }) =>
    collectErrors({ email: checkEmail(email), password: checkNewPassword(password) });

/** Checks only the fields that are present. */
export const validateProfile = ({ displayName, timezone, reminderMinutes, injuries }) =>
    collectErrors({
        displayName:
            displayName !== undefined &&
            checkRequiredText(displayName, MAX_DISPLAY_NAME_LENGTH, 'Enter your name'),
        timezone: timezone !== undefined && !isValidTimezone(timezone) && 'That time zone isn’t known',
        reminderMinutes: checkOptionalIntegerRange(reminderMinutes, REMINDER_MINUTES_RANGE, 'minutes'),
        injuries: checkMaxLength(injuries, MAX_INJURIES_LENGTH),
    });
