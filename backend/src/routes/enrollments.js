import { enrollmentTable } from '../models/enrollments.js';
import {
    enrollInPlan,
    leavePlan,
    pausePlan,
    resumePlan,
    shiftPlan,
    startPlan,
} from '../services/enrollments.js';
import { listRecords } from '../services/records.js';

export const listEnrollments = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, enrollmentTable, query));
};

export const createEnrollment = async ({ context, user, body }, response) => {
    response.status(201).json(await enrollInPlan(context, user, body));
};

export const startEnrollment = async ({ context, user, params, body }, response) => {
    response.json(await startPlan(context, user, params.id, body));
};

export const pauseEnrollment = async ({ context, user, params, body }, response) => {
    response.json(await pausePlan(context, user, params.id, body));
};

export const resumeEnrollment = async ({ context, user, params, body }, response) => {
    response.json(await resumePlan(context, user, params.id, body));
};

export const shiftEnrollment = async ({ context, user, params, body }, response) => {
    response.json(await shiftPlan(context, user, params.id, body));
};

export const deleteEnrollment = async ({ context, user, params }, response) => {
    await leavePlan(context, user, params.id);
    response.status(204).end();
};
