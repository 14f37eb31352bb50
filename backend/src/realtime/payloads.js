import { Ajv } from 'ajv';
import { loadContract } from '../contract.js';
import { ApiError, describeField } from '../errors.js';

// `strict` would refuse the root of the contract, which holds the schemas but is not one.
const ajv = new Ajv({ strict: false, validateFormats: false, removeAdditional: true, useDefaults: true });
ajv.addSchema({ components: { schemas: loadContract().components.schemas } }, 'contract');

const createPayloadError = detail =>
    new ApiError({
        status: 400,
        code: 'validation_failed',
        detail,
        message: 'We couldn’t read that. Check it and try again.',
    });

// PostgreSQL stores neither NUL nor a lone surrogate.
const isUnstorable = value => typeof value === 'string' && (value.includes('\0') || !value.isWellFormed());

/** Returns a function that throws a 400 unless its argument matches the contract's schema `schemaName`. */
export const createPayloadValidator = schemaName => {
    const matchesSchema = ajv.compile({ $ref: `contract#/components/schemas/${schemaName}` });
    return payload => {
        if (!matchesSchema(payload)) {
            const [{ instancePath, message }] = matchesSchema.errors;
            const field = instancePath ? describeField(instancePath.slice(1), payload) : 'payload';
            throw createPayloadError(`${field} ${message}`);
        }
        const unstorableField = Object.keys(payload).find(field => isUnstorable(payload[field]));
        if (unstorableField) {
            throw createPayloadError(`${unstorableField} contains a NUL character or a lone surrogate`);
        }
    };
};
