import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import Card from '../Card';
import Shimmer from '../Shimmer';

const PostSkeleton = ({ hasImage }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <Card>
            <Shimmer>
                <View style={styles.column}>
                    <View style={styles.author}>
                        <View style={[styles.shape, styles.avatar]} />
                        <View style={[styles.shape, styles.name]} />
                    </View>
                    <View style={styles.shape} />
                    <View style={[styles.shape, hasImage ? styles.image : styles.name]} />
                </View>
            </Shimmer>
        </Card>
    );
};

const FeedSkeleton = () => (
    <View accessible role="progressbar" aria-label="Loading" style={useThemedStyles(createStyles).column}>
        <PostSkeleton hasImage />
        <PostSkeleton />
    </View>
);

const createStyles = ({ colors }) =>
    StyleSheet.create({
        column: { gap: spacing.md },
        author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
        shape: { width: '100%', height: 12, borderRadius: radii.input, backgroundColor: colors.border },
        avatar: { width: 36, height: 36, borderRadius: 18 },
        name: { width: '40%' },
        image: { height: 180 },
    });

export default FeedSkeleton;
