import {
    listMeasurementPage,
    recordMeasurement,
    removeMeasurement,
    reviseMeasurement,
} from '../services/measurements.js';

export const listMeasurements = async ({ context, user, query }, response) => {
    response.json(await listMeasurementPage(context, user, query));
};

export const createMeasurement = async ({ context, user, body }, response) => {
    response.status(201).json(await recordMeasurement(context, user, body));
};

export const updateMeasurement = async ({ context, user, params, body }, response) => {
    response.json(await reviseMeasurement(context, user, params.id, body));
};

export const deleteMeasurement = async ({ context, user, params }, response) => {
    await removeMeasurement(context, user, params.id);
    response.status(204).end();
};
