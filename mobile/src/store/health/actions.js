import { getImportStartDate, readImportBatches } from '@matside/domain/healthImports';
import { createHealthImport } from '../../api/health';
import { selectDeviceValue, setDeviceValue } from '../deviceValues';
import { selectTimezone } from '../environment';
import { selectUserId } from '../session';
import { getCurrentTime } from '../time';
import { queueWrite } from '../writeActions';
import { CONNECTED_GROUPS_KEY, selectSources } from './selectors';

// HealthKit answers "unknown" both when reading was allowed and when it was refused.
const READABLE_ACCESS = ['granted', 'unknown'];

const changeLink =
    (dataGroup, changes) =>
    (dispatch, _getState, { services }) =>
        dispatch(
            queueWrite('saveDeviceLink', { provider: services.healthSource.provider, dataGroup, ...changes }),
        );

const setLinkStatus = (dataGroup, status) => async (dispatch, getState) => {
    const storedGroups = selectDeviceValue(getState(), CONNECTED_GROUPS_KEY) ?? [];
    const otherGroups = storedGroups.filter(group => group !== dataGroup);
    await Promise.all([
        dispatch(changeLink(dataGroup, { status })),
        dispatch(
            setDeviceValue(
                CONNECTED_GROUPS_KEY,
                status === 'linked' ? [...otherGroups, dataGroup] : otherGroups,
            ),
        ),
    ]);
};

const readBatches =
    (dataGroup, lastSyncAt) =>
    (dispatch, getState, { services }) => {
        const clock = { now: dispatch(getCurrentTime()), timezone: selectTimezone(getState()) };
        const startDate = getImportStartDate({ lastSyncAt, ...clock });
        return readImportBatches(services.healthSource, dataGroup, { startDate, ...clock });
    };

/**
 * Asks for access and links the data group. Resolves to `linked`, or to the reason why it stays unlinked:
 * `denied`, `unavailable`, `updateRequired`, or `empty`, which on iOS is also how a refusal looks.
 */
export const connectSource =
    dataGroup =>
    async (dispatch, _getState, { services }) => {
        const access = await services.healthSource.connect(dataGroup);
        if (!READABLE_ACCESS.includes(access)) {
            return access;
        }
        if (access === 'unknown' && (await dispatch(readBatches(dataGroup, null))).length === 0) {
            return 'empty';
        }
        await dispatch(setLinkStatus(dataGroup, 'linked'));
        return 'linked';
    };

/** Keeps what was imported. */
export const disconnectSource = dataGroup => setLinkStatus(dataGroup, 'revoked');

/**
 * Imports a data group since `lastSyncAt`, or its last 30 days. Imports bypass the write queue: after a
 * failure the health store still holds the data. Resolves to `{ isExpired, rejectedCount }`.
 */
export const syncSource =
    ({ dataGroup, lastSyncAt = null }) =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        const isSameUser = () => selectUserId(getState()) === userId;
        const startedAt = new Date(dispatch(getCurrentTime())).toISOString();

        const isExpired = !READABLE_ACCESS.includes(await services.healthSource.getAccess(dataGroup));
        const batches = isExpired ? [] : await dispatch(readBatches(dataGroup, lastSyncAt));
        const results = [];
        for (const batch of batches) {
            if (isSameUser()) {
                results.push(...Object.values(await createHealthImport(batch)).flat());
            }
        }
        // The write also requests the snapshot that shows the imported records.
        if (isSameUser()) {
            await dispatch(
                isExpired
                    ? setLinkStatus(dataGroup, 'expired')
                    : changeLink(dataGroup, { lastSyncAt: startedAt }),
            );
        }
        return { isExpired, rejectedCount: results.filter(result => result.status === 'rejected').length };
    };

/** A source that fails keeps its last sync time, and the next sync covers the gap. */
export const syncLinkedSources =
    () =>
    (dispatch, getState, { services }) => {
        const sources = selectSources(getState(), services.healthSource.provider);
        const linkedSources = sources.filter(source => source.status === 'linked');
        return Promise.allSettled(linkedSources.map(source => dispatch(syncSource(source))));
    };
