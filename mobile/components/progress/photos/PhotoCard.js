import { StyleSheet, View } from 'react-native';
import useIsNarrowWindow from '../../../src/hooks/useIsNarrowWindow';
import { spacing } from '../../../src/theme';
import { formatShortDate } from '../../../src/utils/format';
import { splitMeasurement } from '../../../src/utils/progressFormat';
import AppIcon from '../../AppIcon';
import AppText from '../../AppText';
import Card from '../../Card';
import PendingPill from '../../PendingPill';
import Row from '../../Row';
import ValueText from '../ValueText';
import PhotoImage from './PhotoImage';

const SharingLabel = ({ isShared, viewerName }) => {
    const color = isShared ? 'accent' : 'onSurfaceMuted';
    return (
        <Row gap={spacing.xs}>
            <AppIcon name={isShared ? 'eye-outline' : 'lock-closed-outline'} size={14} color={color} />
            <AppText variant="small" color={color} numberOfLines={2} style={styles.label}>
                {isShared ? `Shared with ${viewerName}` : 'Only you'}
            </AppText>
        </Row>
    );
};

/** One side of a comparison. `viewerName` is whom a shared photo is shared with. */
const PhotoCard = ({ photo, weight, viewerName, units, today, onPress }) => {
    const isNarrow = useIsNarrowWindow();
    return (
        <Card isFlush onPress={onPress} style={styles.card}>
            <PhotoImage photo={photo} />
            <View style={styles.pending}>
                <PendingPill recordId={photo.id} />
            </View>
            <View style={[styles.caption, isNarrow && styles.narrowCaption]}>
                <Row isSpread isWrapping gap={0} style={isNarrow && styles.stackedTitles}>
                    <AppText variant="bodyStrong">{formatShortDate(photo.date, today)}</AppText>
                    {weight && <ValueText variant="heading" {...splitMeasurement(weight, units)} />}
                </Row>
                <SharingLabel isShared={photo.sharedWithCoach} viewerName={viewerName} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flex: 1 },
    pending: { position: 'absolute', top: spacing.sm, left: spacing.sm },
    caption: { gap: spacing.xxs, padding: spacing.md },
    narrowCaption: { paddingHorizontal: spacing.sm },
    stackedTitles: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
    label: { flexShrink: 1 },
});

export default PhotoCard;
