import { expect, test } from 'vitest';
import { checkEmail, checkNewPassword, normalizeCode, validateProfile } from '../src/accounts.js';

test.each([' Nora+gym@Example.co.uk ', 'o’neil@example.com', 'nora@münchen.de'])(
    'the email "%s" is accepted',
    email => {
        expect(checkEmail(email)).toBeNull();
    },
);

test.each(['nora', 'nora@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'the email %j is refused',
    email => {
        expect(checkEmail(email)).toBe('Enter an email address like name@example.com');
    },
);

test('the length of a password counts characters, not UTF-16 units', () => {
    expect(checkNewPassword('💪'.repeat(9))).toBe('Use at least 10 characters');
});

test('a code ignores case, spaces and hyphens', () => {
    expect(normalizeCode(' k7m-4q 2')).toBe('K7M4Q2');
});

test('a name of spaces is refused', () => {
    expect(validateProfile({ displayName: '  ' })).toEqual({ displayName: 'Enter your name' });
});
