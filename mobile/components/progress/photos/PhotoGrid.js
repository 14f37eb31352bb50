import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsNarrowWindow from '../../../src/hooks/useIsNarrowWindow';
import { selectIsRecordPending } from '../../../src/store/writeQueue';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import { formatShortDate } from '../../../src/utils/format';
import AppIcon from '../../AppIcon';
import AppText from '../../AppText';
import SectionHeader from '../../SectionHeader';
import Touchable from '../../Touchable';
import PhotoImage, { describePhoto } from './PhotoImage';

const PAGE_SIZE = 20;

/** `position` is 1 or 2 for a compared photo, and 0 otherwise. */
const Thumbnail = ({ photo, position, width, today, onPress }) => {
    const styles = useThemedStyles(createStyles);
    const isPending = useSelector(state => selectIsRecordPending(state, photo.id));
    const isSelected = position > 0;
    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Compare: ${describePhoto(photo)}${isPending ? ', pending' : ''}`}
            onPress={onPress}
            style={[styles.cell, { width }]}
        >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <PhotoImage photo={photo} isThumbnail />
                {isSelected && (
                    <View style={[styles.marker, styles.position]}>
                        <AppText variant="microStrong" color="onPrimary" allowFontScaling={false}>
                            {position}
                        </AppText>
                    </View>
                )}
                {isPending && (
                    <View style={[styles.marker, styles.pending]}>
                        <AppIcon name="time-outline" size={14} color="warning" />
                    </View>
                )}
            </View>
            <AppText
                variant={isSelected ? 'microStrong' : 'micro'}
                color={isSelected ? 'primary' : 'onSurfaceMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
            >
                {formatShortDate(photo.date, today)}
            </AppText>
        </Touchable>
    );
};

/** Thumbnails of the latest of `photos`, which are ordered earliest first. */
const PhotoGrid = ({ photos, comparedPhotos, today, onSelect }) => {
    const styles = useThemedStyles(createStyles);
    const columnCount = useIsNarrowWindow() ? 4 : 5;
    const [shownCount, setShownCount] = useState(PAGE_SIZE);
    const showEarlier = { label: 'Show earlier', onPress: () => setShownCount(shownCount + PAGE_SIZE) };
    return (
        <>
            <SectionHeader title="Pick two to compare" action={photos.length > shownCount && showEarlier} />
            <View style={styles.grid}>
                {photos.slice(-shownCount).map(photo => (
                    <Thumbnail
                        key={photo.id}
                        photo={photo}
                        position={comparedPhotos.indexOf(photo) + 1}
                        width={`${100 / columnCount}%`}
                        today={today}
                        onPress={() => onSelect(photo)}
                    />
                ))}
            </View>
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
        cell: { gap: spacing.xs, padding: 3 },
        frame: {
            overflow: 'hidden',
            borderRadius: radii.input,
            borderWidth: 2,
            borderColor: colors.background,
        },
        selectedFrame: { borderColor: colors.primary },
        marker: {
            position: 'absolute',
            width: 18,
            height: 18,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
        },
        position: { top: spacing.xxs, right: spacing.xxs, backgroundColor: colors.primary },
        pending: { bottom: spacing.xxs, left: spacing.xxs, backgroundColor: colors.warningSoft },
    });

export default PhotoGrid;
