import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useMediaPicker from '../../../src/hooks/useMediaPicker';
import useRecordRange from '../../../src/hooks/useRecordRange';
import { selectUser } from '../../../src/store/account/selectors';
import { selectIsOnline, selectToday } from '../../../src/store/environment';
import { showPose } from '../../../src/store/progress/actions';
import * as collections from '../../../src/store/progress/collections';
import { selectMeasurements, selectPhotos, selectShownPose } from '../../../src/store/progress/selectors';
import ActionSheet from '../../ActionSheet';
import HistoryEmptyState from '../HistoryEmptyState';
import HistoryNotice from '../HistoryNotice';
import TabBody from '../TabBody';
import { getWeightRangeStart, sortPhotos } from './comparison';
import PhotoCompare from './PhotoCompare';
import { PHOTO_ASPECT_RATIO } from './PhotoImage';

const WRITE_TYPES = ['createPhoto', 'updatePhoto', 'deletePhoto'];

const PhotosTab = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { pickImage } = useMediaPicker();
    const photos = useSelector(selectPhotos);
    const measurements = useSelector(selectMeasurements);
    const pose = useSelector(selectShownPose);
    const user = useSelector(selectUser);
    const today = useSelector(selectToday);
    const isOnline = useSelector(selectIsOnline);
    const [isChoosingSource, setIsChoosingSource] = useState(false);
    const [isPicking, setIsPicking] = useState(false);
    const history = useRecordRange(collections.photos, {});
    useRecordRange(collections.measurements, {
        from: getWeightRangeStart(photos),
        isSkipped: photos.length === 0,
    });

    const pickPhoto = async source => {
        setIsPicking(true);
        const latestPhoto = sortPhotos(photos.filter(photo => photo.pose === pose)).at(-1);
        // An uploaded photo needs a connection to load.
        const guidePhoto = isOnline || !latestPhoto?.mediaKey ? latestPhoto : undefined;
        const file = await pickImage({ source, aspectRatio: PHOTO_ASPECT_RATIO, guidePhoto });
        setIsPicking(false);
        if (file) {
            navigation.navigate('PhotoForm', { file, pose });
        }
    };

    return (
        <TabBody
            failedWriteTypes={WRITE_TYPES}
            onRefresh={history.reload}
            action={{
                label: 'Add photo',
                icon: 'camera-outline',
                isLoading: isPicking,
                onPress: () => setIsChoosingSource(true),
            }}
        >
            <HistoryNotice history={history} />
            {photos.length === 0 ? (
                <HistoryEmptyState
                    history={history}
                    icon="camera-outline"
                    title="No photos yet"
                    message="Photos show what the scale can’t. They stay private unless you share them."
                />
            ) : (
                <PhotoCompare
                    photos={photos}
                    measurements={measurements}
                    pose={pose}
                    viewerName={user?.coachName}
                    units={user?.units}
                    today={today}
                    onPoseChange={value => dispatch(showPose(value))}
                    onOpen={photo => navigation.navigate('PhotoDetail', { photoId: photo.id })}
                />
            )}
            {isChoosingSource && (
                <ActionSheet
                    title="Add photo"
                    actions={[
                        {
                            label: 'Take a photo',
                            description: 'Same spot and light each time works best',
                            icon: 'camera-outline',
                            onPress: () => pickPhoto('camera'),
                        },
                        {
                            label: 'Choose from library',
                            icon: 'images-outline',
                            onPress: () => pickPhoto('library'),
                        },
                    ]}
                    onClose={() => setIsChoosingSource(false)}
                />
            )}
        </TabBody>
    );
};

export default PhotosTab;
