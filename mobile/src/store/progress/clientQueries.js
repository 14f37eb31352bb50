// A coach's view of one client.
import { listBadges } from '../../api/achievements';
import { listGoals } from '../../api/goals';
import { listMeasurements } from '../../api/measurements';
import { listPhotos } from '../../api/photos';
import { remoteApi } from '../remoteApi';

export const { useClientGoalsQuery, useClientMeasurementsQuery, useClientBadgesQuery, useClientPhotosQuery } =
    remoteApi.injectEndpoints({
        endpoints: build => ({
            clientGoals: build.query({ query: userId => () => listGoals({ userId }) }),
            clientMeasurements: build.query({ query: params => () => listMeasurements(params) }),
            clientBadges: build.query({ query: userId => () => listBadges({ userId }) }),
            // Never cached, since the client may have stopped sharing a photo.
            clientPhotos: build.query({
                query: userId => () => listPhotos({ userId }),
                keepUnusedDataFor: 0,
            }),
        }),
    });
