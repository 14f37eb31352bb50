import ActionSheet from '../ActionSheet';

/** `onChoose` receives the `source` that useMediaPicker takes. */
const PhotoSourceSheet = ({ onChoose, onClose }) => (
    <ActionSheet
        title="Add a photo"
        actions={[
            { label: 'Take a photo', icon: 'camera-outline', onPress: () => onChoose('camera') },
            { label: 'Choose from library', icon: 'images-outline', onPress: () => onChoose('library') },
        ]}
        onClose={onClose}
    />
);

export default PhotoSourceSheet;
