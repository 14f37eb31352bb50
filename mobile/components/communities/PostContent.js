import { StyleSheet } from 'react-native';
import { radii } from '../../src/theme';
import AppText from '../AppText';
import AttachedImage from '../chat/AttachedImage';
import LinkedText from '../LinkedText';
import Touchable from '../Touchable';

const PREVIEW_LINE_COUNT = 6;

const renderText = (text, onOpen) =>
    onOpen ? (
        <Touchable accessibilityHint="Opens the post" onPress={onOpen}>
            <AppText numberOfLines={PREVIEW_LINE_COUNT}>{text}</AppText>
        </Touchable>
    ) : (
        <LinkedText selectable text={text} />
    );

/** The text and the image of a post or comment. With `onOpen`, the text is a preview that opens the post. */
const PostContent = ({ content, onOpen }) => (
    <>
        {content.text !== '' && renderText(content.text, onOpen)}
        <AttachedImage
            imageKey={content.imageKey}
            file={content.file}
            label={`Photo from ${content.authorName}`}
            style={styles.image}
        />
    </>
);

const styles = StyleSheet.create({
    image: { width: '100%', aspectRatio: 1.6, borderRadius: radii.input },
});

export default PostContent;
