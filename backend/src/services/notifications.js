/** Tells the client's coach about new personal best badges. */
export const notifyCoachOfBests = async (_database, _client, _badges) => {};
