import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../src/services/context';
import RemoteImage from '../media/RemoteImage';
import Touchable from '../Touchable';

/** The image of a message or post: an upload that opens full screen, or a `file` that waits to be sent. */
const AttachedImage = ({ imageKey, file, label, style }) => {
    const navigation = useNavigation();
    const { fileStore } = useServices();
    if (file) {
        return <Image accessible aria-label={label} source={{ uri: fileStore.getUri(file) }} style={style} />;
    }
    if (!imageKey) {
        return null;
    }
    return (
        <Touchable
            aria-label={label}
            onPress={() => navigation.navigate('ImageViewer', { mediaKey: imageKey })}
            style={[styles.frame, style]}
        >
            <RemoteImage mediaKey={imageKey} label={label} style={StyleSheet.absoluteFill} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
});

export default AttachedImage;
