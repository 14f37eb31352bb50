import { formatNumber } from '@matside/domain/numbers';
import {
    ApiError,
    createBadRequestError,
    createInternalError,
    createNotFoundError,
    describeField,
} from '../errors.js';

const MAX_REPORTED_ERROR_COUNT = 20;

// SQLSTATE class 22: a value that passed the contract but does not fit its column, such as year 0000.
const DATA_EXCEPTION_PATTERN = /^22...$/;

// A write found the record that it refers to, and a concurrent request then deleted it.
const FOREIGN_KEY_VIOLATION = '23503';

const describeViolation = ({ errorCode = '', message }) => {
    const limit = formatNumber(Number(/\d+/.exec(message)?.[0]));
    const messagesByKeyword = {
        required: 'This is required',
        minLength: 'This is required',
        maxLength: `Use ${limit} characters or fewer`,
        minItems: `Add at least ${limit}`,
        maxItems: `Use ${limit} or fewer`,
    };
    return messagesByKeyword[errorCode.split('.')[0]] ?? 'Check this value';
};

const toContractProblem = (error, request) => {
    const violations = error.errors.slice(0, MAX_REPORTED_ERROR_COUNT).map(violation => {
        const [, location, ...fieldPath] = violation.path.split('/');
        return { ...violation, field: fieldPath.join('.') || location, input: request[location] };
    });
    return {
        status: 400,
        code: 'validation_failed',
        detail: violations
            .map(({ field, input, message }) => `${describeField(field, input)} ${message}`)
            .join('; '),
        message: 'Some of this couldn’t be saved. Check it and try again.',
        errors: Object.fromEntries(
            violations.map(violation => [violation.field, describeViolation(violation)]),
        ),
    };
};

const toProblem = (error, request) => {
    if (error instanceof ApiError) {
        return error.problem;
    }
    if (error.status === 400 && error.errors) {
        return toContractProblem(error, request);
    }
    if (error.code === FOREIGN_KEY_VIOLATION) {
        return createNotFoundError('The record referenced by', error.constraint).problem;
    }
    if (error.status === 413) {
        return {
            status: 413,
            code: 'too_large',
            detail: error.message,
            message: 'That’s too large to send.',
        };
    }
    if (error.status < 500 || DATA_EXCEPTION_PATTERN.test(error.code)) {
        return createBadRequestError(error.message, { status: error.status }).problem;
    }
    request.log.error({ err: error }, 'Request failed');
    return createInternalError().problem;
};

export const handleUnknownRoute = request => {
    throw createNotFoundError('Route', `${request.method} ${request.path}`);
};

export const handleError = (error, request, response, next) => {
    if (response.headersSent) {
        return next(error);
    }
    const problem = { errors: {}, ...toProblem(error, request) };
    if (problem.retryAfterSeconds) {
        response.set('Retry-After', problem.retryAfterSeconds);
    }
    response.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
};
