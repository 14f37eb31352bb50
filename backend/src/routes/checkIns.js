import { listCheckInsToReview } from '../models/checkIns.js';
import { listVisibleCheckIns, recordCheckIn, reviewCheckInAsCoach } from '../services/checkIns.js';

export const listCheckIns = async ({ context, user, query }, response) => {
    response.json(await listVisibleCheckIns(context, user, query));
};

export const createCheckIn = async ({ context, user, body }, response) => {
    response.status(201).json(await recordCheckIn(context, user, body));
};

export const listUnreviewedCheckIns = async ({ context, user, query }, response) => {
    response.json({ items: await listCheckInsToReview(context.pool, user.id, query.limit) });
};

export const saveCheckInReview = async ({ context, user, params, body }, response) => {
    response.json(await reviewCheckInAsCoach(context, user, params.id, body));
};
