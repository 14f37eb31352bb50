import { ApiError } from '../errors.js';
import { pingDatabase } from '../models/database.js';

export const getHealth = async ({ context }, response) => {
    await pingDatabase(context.pool).catch(() => {
        throw new ApiError({
            status: 503,
            code: 'database_unavailable',
            detail: 'The database did not answer',
            message: 'Matside is unavailable. Try again in a moment.',
        });
    });
    response.json({ status: 'ok' });
};
