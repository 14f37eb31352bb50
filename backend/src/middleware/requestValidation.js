import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { isValidTimezone } from '@matside/domain/timezones';
import { assertStorable } from '../storableInput.js';
import { getUploadOptions, handleUploadError, rejectOversizedUpload } from './uploads.js';

// Express parses the query string on every read, which would discard the validator's coercion.
const cacheQuery = (request, _response, next) => {
    Object.defineProperty(request, 'query', { value: request.query, configurable: true, writable: true });
    next();
};

const rejectUnstorableBody = (request, _response, next) => {
    assertStorable(request.body, 'body');
    next();
};

export const createRequestValidators = (contract, config) => [
    rejectOversizedUpload,
    express.json({ limit: '1mb' }),
    rejectUnstorableBody,
    cacheQuery,
    ...createOpenApiValidator({
        apiSpec: structuredClone(contract),
        ajvFormats: { mode: 'full' },
        formats: { timezone: { type: 'string', validate: isValidTimezone } },
        // Collecting every error takes quadratic time on a long array, so validation stops at the first.
        validateRequests: { allErrors: false, removeAdditional: true },
        validateResponses: config.shouldValidateResponses ?? false,
        validateSecurity: false,
        fileUploader: getUploadOptions(config),
    }),
    handleUploadError,
];
