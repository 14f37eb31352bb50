import { checkPastTimestamp } from '@matside/domain/validation';
import { assertValid } from '../errors.js';
import { listUserDeviceLinks, upsertDeviceLink } from '../models/deviceLinks.js';
import { getSubject } from '../services/access.js';
import { importHealthData } from '../services/healthImports.js';

export const createHealthImport = async ({ context, user, body }, response) => {
    response.json(await importHealthData(context, user, body));
};

export const listDeviceLinks = async ({ context, user, query }, response) => {
    const subject = await getSubject(context.pool, user, query.userId);
    response.json({ items: await listUserDeviceLinks(context.pool, subject.id), nextCursor: null });
};

export const saveDeviceLink = async ({ context, user, body }, response) => {
    const { lastSyncAt } = body;
    assertValid({ lastSyncAt: lastSyncAt && checkPastTimestamp(lastSyncAt, context.clock.now()) }, body);
    response.status(201).json(await upsertDeviceLink(context.pool, user.id, body));
};
