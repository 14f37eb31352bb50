export const getUserRoom = userId => `user:${userId}`;

export const getSessionRoom = sessionId => `session:${sessionId}`;

export const getThreadRoom = threadId => `thread:${threadId}`;
