import { checkMaxLength, checkRequiredText, collectErrors } from './validation.js';

const MAX_COMMUNITY_NAME_LENGTH = 80;
const MAX_COMMUNITY_DESCRIPTION_LENGTH = 300;
const MAX_POST_LENGTH = 1000;
const MAX_POST_COMMENT_LENGTH = 500;

/** A post or comment is hidden once this many members have reported it. */
export const HIDING_REPORT_COUNT = 3;

export const validateCommunity = ({ name, description }) =>
    collectErrors({
        name: checkRequiredText(name, MAX_COMMUNITY_NAME_LENGTH, 'Give the group a name'),
        description: checkMaxLength(description, MAX_COMMUNITY_DESCRIPTION_LENGTH),
    });

export const validatePost = ({ text, hasAttachment }) =>
    collectErrors({
        text: hasAttachment
            ? checkMaxLength(text, MAX_POST_LENGTH)
            : checkRequiredText(text, MAX_POST_LENGTH, 'Write something or add a photo'),
    });

export const validatePostComment = ({ text }) =>
    collectErrors({ text: checkRequiredText(text, MAX_POST_COMMENT_LENGTH, 'Write a comment') });
