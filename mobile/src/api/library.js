import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {'exercises' | 'workouts' | 'plans'} ContentKind */

/** @returns {Promise<Schemas['Exercise'][]>} */
export const listExercises = () => fetchAllItems('/exercises');

/** @returns {Promise<Schemas['Workout'][]>} */
export const listWorkouts = () => fetchAllItems('/workouts');

/** @returns {Promise<Schemas['Plan'][]>} */
export const listPlans = () => fetchAllItems('/plans');

/**
 * @param {ContentKind} kind
 * @param {Schemas['ExerciseInput'] | Schemas['WorkoutInput'] | Schemas['PlanInput']} record
 */
export const createContent = async (kind, record) => (await http.post(`/${kind}`, record)).data;

/**
 * @param {ContentKind} kind
 * @param {Schemas['ExerciseChange'] | Schemas['WorkoutChange'] | Schemas['PlanChange']} record
 */
export const updateContent = async (kind, record) => (await http.put(`/${kind}/${record.id}`, record)).data;

/** @param {ContentKind} kind */
export const deleteContent = (kind, id) => http.delete(`/${kind}/${id}`);

/** @returns {Promise<Schemas['PlanUsage']>} */
export const getPlanUsage = async id => (await http.get(`/plans/${id}/usage`)).data;

/** @returns {Promise<Schemas['EnrollmentPlan']>} */
export const getEnrollmentPlan = async id => (await http.get(`/enrollments/${id}/plan`)).data;

/**
 * @param {Schemas['PlanChange']} plan
 * @returns {Promise<Schemas['EnrollmentPlan']>}
 */
export const updateEnrollmentPlan = async (id, plan) =>
    (await http.put(`/enrollments/${id}/plan`, plan)).data;
