import { randomUUID } from 'node:crypto';
import { getBody, listItems } from './responses.js';

/** Returns a new coach and that coach's client. */
export const createCoachAndClient = async (server, clientProfile) => {
    const coach = await server.createCoach();
    return { coach, client: await server.createClient({ coach, ...clientProfile }) };
};

/** Disconnects `client`, connects them to a new coach and returns that coach. */
export const switchCoach = async (server, client) => {
    const nextCoach = await server.createCoach({ displayName: 'Ada' });
    await getBody(client.delete('/me/coach'));
    await getBody(client.put('/me/coach', { connectCode: nextCoach.connectCode }));
    return nextCoach;
};

export const getClientSummary = async (coach, client) =>
    (await listItems(coach, '/clients')).find(({ id }) => id === client.id);

export const buildCheckIn = fields => ({ id: randomUUID(), energy: 4, adherence: 5, ...fields });

export const addCheckIn = (client, fields) => getBody(client.post('/check-ins', buildCheckIn(fields)));

export const replyToCheckIn = (coach, checkIn, text = 'Great week') =>
    getBody(coach.put(`/check-ins/${checkIn.id}/review`, { text }));

export const addLogComment = (author, log, text = 'Strong squats') =>
    getBody(author.post(`/logs/${log.id}/comments`, { id: randomUUID(), text }));
