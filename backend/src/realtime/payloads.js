import { Ajv } from 'ajv';
import { loadContract } from '../contract.js';
import { createBadRequestError, describeField } from '../errors.js';
import { assertStorable } from '../storableInput.js';

// `strict` would refuse the root of the contract, which holds the schemas but is not one.
const ajv = new Ajv({ strict: false, validateFormats: false, removeAdditional: true, useDefaults: true });
ajv.addSchema({ components: { schemas: loadContract().components.schemas } }, 'contract');

/** Returns a function that throws a 400 unless its argument matches the contract's schema `schemaName`. */
export const createPayloadValidator = schemaName => {
    const matchesSchema = ajv.compile({ $ref: `contract#/components/schemas/${schemaName}` });
    return payload => {
        if (!matchesSchema(payload)) {
            const [{ instancePath, message }] = matchesSchema.errors;
            const field = instancePath ? describeField(instancePath.slice(1), payload) : 'payload';
            throw createBadRequestError(`${field} ${message}`, { code: 'validation_failed' });
        }
        assertStorable(payload, 'payload');
    };
};
