import { StyleSheet } from 'react-native';
import { radii } from '../../src/theme';
import AppText from '../AppText';
import AttachedImage from '../chat/AttachedImage';

/** The text and the image of a post or comment. */
const PostContent = ({ content }) => (
    <>
        {content.text !== '' && <AppText selectable>{content.text}</AppText>}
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
