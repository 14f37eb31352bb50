import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import PendingPill from '../../components/PendingPill';
import PhotoFields from '../../components/progress/photos/PhotoFields';
import { toViewerParams } from '../../components/progress/photos/PhotoImage';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useConfirmation from '../../src/hooks/useConfirmation';
import { changePhoto, removePhoto } from '../../src/store/progress/actions';
import { selectPhotoById } from '../../src/store/progress/selectors';

/** Takes `photoId`. Each change is saved at once. */
const PhotoDetailScreen = ({ route, navigation }) => {
    const { photoId } = route.params;
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const photo = useSelector(state => selectPhotoById(state, photoId));

    const confirmPhotoDeletion = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Delete this photo?',
            message: 'It can’t be brought back.',
            confirmLabel: 'Delete it',
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.goBack();
            await dispatch(removePhoto(photoId));
        }
    };

    const openViewer = () => navigation.navigate('ImageViewer', toViewerParams(photo));

    return (
        <Screen>
            <StackHeader
                title="Progress photo"
                subtitle={<PendingPill recordId={photoId} />}
                trailing={
                    photo && (
                        <IconButton
                            icon="trash-outline"
                            label="Delete photo"
                            color="danger"
                            onPress={confirmPhotoDeletion}
                        />
                    )
                }
            />
            <ScreenScrollView>
                <OfflineBanner message="We’ll sync your changes later." />
                <FailedWriteList types={['updatePhoto']} />
                {photo ? (
                    <PhotoFields
                        photo={photo}
                        isShared={photo.sharedWithCoach}
                        onChange={(field, value) => dispatch(changePhoto(photoId, { [field]: value }))}
                        onImagePress={photo.mediaKey && openViewer}
                    />
                ) : (
                    <EmptyState
                        icon="image-outline"
                        title="This photo is gone"
                        message="Go back to see your other photos."
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
};

export default PhotoDetailScreen;
