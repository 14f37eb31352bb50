import {
    countUnreadNotifications,
    notificationTable,
    setNotificationsRead,
} from '../models/notifications.js';

export const listNotifications = async ({ context, user, query }, response) => {
    const { limit, cursor } = query;
    response.json(await notificationTable.listPage(context.pool, user.id, { limit, cursor }));
};

export const markNotificationsRead = async ({ context, user, body }, response) => {
    await setNotificationsRead(context.pool, user.id, body.subjectId);
    response.json({ unreadNotificationCount: await countUnreadNotifications(context.pool, user.id) });
};
