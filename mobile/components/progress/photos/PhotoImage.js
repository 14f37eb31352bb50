import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../src/services/context';
import { capitalizeFirst, formatCalendarDate } from '../../../src/utils/format';
import RemoteImage from '../../media/RemoteImage';

export const PHOTO_ASPECT_RATIO = 3 / 4;

const formatPhotoDate = ({ date }) => formatCalendarDate(date, 'D MMM YYYY');

export const describePhoto = photo => `${capitalizeFirst(photo.pose)} photo, ${formatPhotoDate(photo)}`;

/** The route parameters of the ImageViewer screen. */
export const toViewerParams = photo => ({ mediaKey: photo.mediaKey, title: formatPhotoDate(photo) });

/** Fills its width. A photo that is not uploaded yet shows its local `file`. */
const PhotoImage = ({ photo, isThumbnail, style }) => {
    const { fileStore } = useServices();
    const label = describePhoto(photo);
    const imageStyle = [styles.image, style];
    if (photo.mediaKey) {
        return (
            <RemoteImage
                mediaKey={photo.mediaKey}
                isThumbnail={isThumbnail}
                label={label}
                style={imageStyle}
            />
        );
    }
    return (
        <View accessible role="img" aria-label={label} style={imageStyle}>
            <Image
                aria-hidden
                source={{ uri: fileStore.getUri(photo.file) }}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    image: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, overflow: 'hidden' },
});

export default PhotoImage;
