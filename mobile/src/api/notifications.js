import http from './http';
import { fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export const listNotifications = params => fetchPage('/notifications', params);

/** Without `subjectId`, marks all of them. Resolves to `{ unreadNotificationCount }`. */
export const markNotificationsRead = async subjectId =>
    (await http.post('/notifications/read', { subjectId })).data;
