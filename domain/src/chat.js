import { checkMaxLength, checkRequiredText, collectErrors } from './validation.js';

const MAX_MESSAGE_LENGTH = 2000;

/** A message with an attachment, which is an image or a workout, needs no text. */
export const validateMessage = ({ text, hasAttachment }) =>
    collectErrors({
        text: hasAttachment
            ? checkMaxLength(text, MAX_MESSAGE_LENGTH)
            : checkRequiredText(text, MAX_MESSAGE_LENGTH, 'Write a message'),
    });
