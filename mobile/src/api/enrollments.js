import http from './http';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['EnrollmentInput']} enrollment */
export const createEnrollment = async enrollment => (await http.post('/enrollments', enrollment)).data;

export const startEnrollment = ({ id, startDate }) => http.post(`/enrollments/${id}/start`, { startDate });

export const pauseEnrollment = ({ id, effectiveDate }) =>
    http.post(`/enrollments/${id}/pause`, { effectiveDate });

export const resumeEnrollment = ({ id, effectiveDate }) =>
    http.post(`/enrollments/${id}/resume`, { effectiveDate });

export const shiftEnrollment = ({ id, scheduledItemId, date }) =>
    http.post(`/enrollments/${id}/shift`, { scheduledItemId, date });

export const deleteEnrollment = ({ id }) => http.delete(`/enrollments/${id}`);
