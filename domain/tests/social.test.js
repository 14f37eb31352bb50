import { describe, expect, test } from 'vitest';
import { validateMessage } from '../src/chat.js';
import { validateCommunity, validatePost, validatePostComment } from '../src/communities.js';

describe.each([
    ['message', validateMessage, 2000, 'Use 2,000 characters or fewer'],
    ['post', validatePost, 1000, 'Use 1,000 characters or fewer'],
    ['comment', validatePostComment, 500, 'Use 500 characters or fewer'],
])('a %s', (_name, validate, maxLength, expectedMessage) => {
    test('counts an emoji as one character', () => {
        expect(validate({ text: '💪'.repeat(maxLength) })).toEqual({});
    });

    test('is refused past its limit', () => {
        expect(validate({ text: 'a'.repeat(maxLength + 1) })).toEqual({ text: expectedMessage });
    });

    test('is refused when it holds only white space', () => {
        expect(validate({ text: ' \n' })).toHaveProperty('text');
    });
});

test.each([validateMessage, validatePost])('an attachment needs no text (%#)', validate => {
    expect(validate({ text: '', hasAttachment: true })).toEqual({});
});

test('a community needs a name', () => {
    expect(validateCommunity({ name: ' ' })).toEqual({ name: 'Give the group a name' });
});
