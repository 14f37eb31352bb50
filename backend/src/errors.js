import { inspect } from 'node:util';
import { collectErrors, hasErrors } from '@matside/domain/validation';

/** An error that the API reports as `application/problem+json`. */
export class ApiError extends Error {
    /**
     * @param {object} problem
     * @param {number} problem.status
     * @param {string} problem.code Stable identifier for programs.
     * @param {string} problem.detail Technical description that names the parameter and its value.
     * @param {string} problem.message Text for the user.
     * @param {Record<string, string>} [problem.errors] Text for the user by field name.
     */
    constructor(problem) {
        super(problem.detail);
        this.problem = { errors: {}, ...problem };
    }
}

/** Also the answer for a record that exists but that the caller may not see. */
export const createNotFoundError = (resourceName, id) =>
    new ApiError({
        status: 404,
        code: 'not_found',
        detail: `${resourceName} ${id} was not found`,
        message: 'We couldn’t find that. It may have been removed.',
    });

export const createConflictError = (code, detail, message) =>
    new ApiError({ status: 409, code, detail, message });

export const createIdTakenError = id =>
    createConflictError(
        'id_taken',
        `id=${id} belongs to another record`,
        'We couldn’t save this. Try again.',
    );

export const createFieldError = ({ status = 400, code, field, detail, message }) =>
    new ApiError({ status, code, detail, message, errors: { [field]: message } });

export const createUnauthorizedError = detail =>
    new ApiError({ status: 401, code: 'unauthorized', detail, message: 'Please sign in again.' });

/** For input that the app never sends, so the message names no field. */
export const createBadRequestError = (detail, { status = 400, code = 'bad_request' } = {}) =>
    new ApiError({ status, code, detail, message: 'We couldn’t read that. Check it and try again.' });

export const createInternalError = () =>
    new ApiError({
        status: 500,
        code: 'internal_error',
        detail: 'See the server log',
        message: 'Something went wrong on our side. Try again in a moment.',
    });

const MAX_DESCRIBED_VALUE_LENGTH = 80;

// JSON.stringify overflows the stack on a deeply nested value.
const formatValue = value =>
    typeof value === 'object' ? inspect(value, { depth: 1, breakLength: Infinity }) : JSON.stringify(value);

/** Describes the value at the dotted path `field` of `input`; passwords are never echoed. */
export const describeField = (field, input) => {
    const value = field.split('.').reduce((parent, key) => parent?.[key], input);
    const isEchoed = value !== undefined && !/password/i.test(field);
    return isEchoed ? `${field}=${formatValue(value).slice(0, MAX_DESCRIBED_VALUE_LENGTH)}` : field;
};

/** Throws a 400 when `messagesByField`, the result of domain checks on `input`, holds a message. */
export const assertValid = (messagesByField, input) => {
    const errors = collectErrors(messagesByField);
    if (hasErrors(errors)) {
        const fields = Object.keys(errors).map(field => describeField(field, input));
        throw new ApiError({
            status: 400,
            code: 'validation_failed',
            detail: `Invalid value: ${fields.join(', ')}`,
            message: Object.values(errors)[0],
            errors,
        });
    }
};

export const assertFound = (record, resourceName, id) => {
    if (!record) {
        throw createNotFoundError(resourceName, id);
    }
    return record;
};
