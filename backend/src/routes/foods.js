import { findFoods } from '../services/foods.js';

export const searchFoods = async ({ context, query }, response) => {
    response.json({ items: await findFoods(context.pool, query.query, query.limit) });
};
