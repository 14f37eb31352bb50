import { getMetricValue } from '@matside/domain/dailyMetrics';
import { DATA_GROUPS } from '@matside/domain/healthImports';
import { createSelector } from '@reduxjs/toolkit';
import { selectDeviceValue } from '../deviceValues';
import { createCollectionSelectors } from '../records';
import { dailyMetrics, deviceLinks, getLinkId } from './definition';

/** The device value that lists the data groups which the user connected on this phone. */
export const CONNECTED_GROUPS_KEY = 'connectedDataGroups';

export const { selectAll: selectDailyMetrics } = createCollectionSelectors(dailyMetrics);

export const selectStepCount = createSelector(
    [selectDailyMetrics, (_state, date) => date],
    (metrics, date) => getMetricValue(metrics, date, 'steps') ?? 0,
);

const getSourceStatus = (link, isConnectedHere) => {
    if (!link || link.status === 'revoked') {
        return 'available';
    }
    if (link.status === 'expired') {
        return 'expired';
    }
    return isConnectedHere ? 'linked' : 'linkedElsewhere';
};

/**
 * Returns `{ dataGroup, status, lastSyncAt }` for each data group of `provider`. A link that was made on
 * another phone is `linkedElsewhere` and imports nothing: this phone's health data may be someone else's.
 */
export const selectSources = createSelector(
    [
        createCollectionSelectors(deviceLinks).selectEntities,
        state => selectDeviceValue(state, CONNECTED_GROUPS_KEY),
        (_state, provider) => provider,
    ],
    (linksById, connectedGroups, provider) =>
        DATA_GROUPS.map(dataGroup => {
            const link = linksById[getLinkId({ provider, dataGroup })];
            const status = getSourceStatus(link, connectedGroups?.includes(dataGroup));
            return { dataGroup, status, lastSyncAt: link?.lastSyncAt ?? null };
        }),
);
