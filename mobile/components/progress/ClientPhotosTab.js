import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { useClientMeasurementsQuery, useClientPhotosQuery } from '../../src/store/progress/clientQueries';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import Skeleton from '../Skeleton';
import { getWeightRangeStart } from './photos/comparison';
import PhotoCompare from './photos/PhotoCompare';
import { toViewerParams } from './photos/PhotoImage';

const NO_MEASUREMENTS = [];

const SharedPhotos = ({ client, photos }) => {
    const navigation = useNavigation();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const [pose, setPose] = useState(photos[0].pose);
    const weightQuery = useClientMeasurementsQuery({
        userId: client.id,
        type: 'weight',
        from: getWeightRangeStart(photos),
    });
    return (
        <PhotoCompare
            photos={photos}
            measurements={weightQuery.currentData ?? NO_MEASUREMENTS}
            pose={pose}
            viewerName="you"
            units={units}
            today={today}
            onPoseChange={setPose}
            onOpen={photo => navigation.navigate('ImageViewer', toViewerParams(photo))}
        />
    );
};

/** The photos that `client` shares with the coach. */
const ClientPhotosTab = ({ client }) => (
    <QueryContent query={useClientPhotosQuery(client.id)} skeleton={<Skeleton hasHero rowCount={1} />}>
        {photos =>
            photos.length > 0 ? (
                <SharedPhotos client={client} photos={photos} />
            ) : (
                <EmptyState
                    icon="lock-closed-outline"
                    title="No shared photos"
                    message={`Progress photos are private. You’ll see the ones that ${client.displayName} chooses to share.`}
                />
            )
        }
    </QueryContent>
);

export default ClientPhotosTab;
