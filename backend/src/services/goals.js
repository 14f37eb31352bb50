/** Updates the status of the user's goals after a change to logs, measurements or daily metrics. */
export const refreshGoals = async (_database, _context, _user) => {};
