// Imports bypass the write queue: after a failure, the health store still holds the data.
import { getImportStartDate, readImportBatches } from '@matside/domain/healthImports';
import { createHealthImport } from '../../api/health';
import { selectDeviceValue, setDeviceValue } from '../deviceValues';
import { selectIsOnline, selectTimezone } from '../environment';
import { selectUserId } from '../session';
import { getCurrentTime } from '../time';
import { queueWrite } from '../writeActions';
import { CONNECTED_GROUPS_KEY, selectSources } from './selectors';

// HealthKit answers "unknown" both when reading was allowed and when it was refused.
const READABLE_ACCESS = ['granted', 'unknown'];

/** Like every write, it also requests a snapshot, which then shows the imported records. */
const changeLink =
    (userId, changes) =>
    async (dispatch, getState, { services }) => {
        if (selectUserId(getState()) !== userId) {
            return;
        }
        if (changes.status) {
            const storedGroups = selectDeviceValue(getState(), CONNECTED_GROUPS_KEY) ?? [];
            const otherGroups = storedGroups.filter(group => group !== changes.dataGroup);
            const groups = changes.status === 'linked' ? [...otherGroups, changes.dataGroup] : otherGroups;
            await dispatch(setDeviceValue(CONNECTED_GROUPS_KEY, groups));
        }
        await dispatch(
            queueWrite('saveDeviceLink', { provider: services.healthSource.provider, ...changes }),
        );
    };

const readSource =
    ({ dataGroup, lastSyncAt = null }) =>
    async (dispatch, getState, { services }) => {
        const clock = { now: dispatch(getCurrentTime()), timezone: selectTimezone(getState()) };
        const startDate = getImportStartDate({ lastSyncAt, ...clock });
        const batches = await readImportBatches(services.healthSource, dataGroup, { startDate, ...clock });
        return { batches, readAt: new Date(clock.now).toISOString() };
    };

/** Sends nothing once the session of `userId` has ended. Resolves to the number of rejected records. */
const sendBatches = (userId, batches) => async (_dispatch, getState) => {
    const results = [];
    for (const batch of batches) {
        if (selectUserId(getState()) === userId) {
            results.push(...Object.values(await createHealthImport(batch)).flat());
        }
    }
    return results.filter(result => result.status === 'rejected').length;
};

/**
 * Asks for access, imports the last 30 days and links the data group, also when that import fails.
 * Resolves to `{ outcome, rejectedCount }`. The outcome is `synced`, `linked` (offline), or the reason why it
 * stays unlinked: `denied`, `unavailable`, `updateRequired`, or `empty`, which is how a refusal looks on iOS.
 */
export const connectSource =
    dataGroup =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        const access = await services.healthSource.connect(dataGroup);
        if (!READABLE_ACCESS.includes(access)) {
            return { outcome: access };
        }
        const { batches, readAt } = await dispatch(readSource({ dataGroup }));
        if (access === 'unknown' && batches.length === 0) {
            return { outcome: 'empty' };
        }
        const link = { dataGroup, status: 'linked' };
        try {
            if (!selectIsOnline(getState())) {
                return { outcome: 'linked' };
            }
            const rejectedCount = await dispatch(sendBatches(userId, batches));
            link.lastSyncAt = readAt;
            return { outcome: 'synced', rejectedCount };
        } finally {
            await dispatch(changeLink(userId, link));
        }
    };

/** Keeps what was imported. */
export const disconnectSource = dataGroup => (dispatch, getState) =>
    dispatch(changeLink(selectUserId(getState()), { dataGroup, status: 'revoked' }));

/** Imports what is new in a linked source. Resolves to `{ outcome: 'synced' | 'expired', rejectedCount }`. */
export const syncSource =
    source =>
    async (dispatch, getState, { services }) => {
        const { dataGroup } = source;
        const userId = selectUserId(getState());
        if (!READABLE_ACCESS.includes(await services.healthSource.getAccess(dataGroup))) {
            await dispatch(changeLink(userId, { dataGroup, status: 'expired' }));
            return { outcome: 'expired' };
        }
        const { batches, readAt } = await dispatch(readSource(source));
        const rejectedCount = await dispatch(sendBatches(userId, batches));
        await dispatch(changeLink(userId, { dataGroup, lastSyncAt: readAt }));
        return { outcome: 'synced', rejectedCount };
    };

/** A source that fails keeps its last sync time, and the next sync covers the gap. */
export const syncLinkedSources =
    () =>
    (dispatch, getState, { services }) => {
        const sources = selectSources(getState(), services.healthSource.provider);
        const linkedSources = sources.filter(source => source.status === 'linked');
        return Promise.allSettled(linkedSources.map(source => dispatch(syncSource(source))));
    };
