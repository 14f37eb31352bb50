import { listDailyMeasurements } from '@matside/domain/measurements';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import { POSE_OPTIONS } from '../../../src/utils/progressFormat';
import AppIcon from '../../AppIcon';
import AppText from '../../AppText';
import Chip from '../../Chip';
import EmptyState from '../../EmptyState';
import Row from '../../Row';
import { chooseComparedPhotos, describeComparison, findNearestWeight, sortPhotos } from './comparison';
import PhotoCard from './PhotoCard';
import PhotoGrid from './PhotoGrid';

/** Two photos of one pose side by side, with the weights of their dates, above the grid that picks them. */
const PhotoCompare = ({ photos, measurements, pose, viewerName, units, today, onPoseChange, onOpen }) => {
    const styles = useThemedStyles(createStyles);
    const [pickedIds, setPickedIds] = useState([]);
    const weights = useMemo(() => listDailyMeasurements(measurements, 'weight'), [measurements]);
    const posePhotos = sortPhotos(photos.filter(photo => photo.pose === pose));
    const comparedPhotos = chooseComparedPhotos(posePhotos, pickedIds);
    const comparedWeights = comparedPhotos.map(photo => findNearestWeight(weights, photo.date));

    const pickPhoto = ({ id }) =>
        setPickedIds([...pickedIds.filter(otherId => otherId !== id), id].slice(-2));

    return (
        <>
            <Row isSpread isWrapping>
                <Row isWrapping role="radiogroup" aria-label="Pose" style={styles.poses}>
                    {POSE_OPTIONS.map(({ value, label }) => (
                        <Chip
                            key={value}
                            label={label}
                            isSelected={value === pose}
                            onPress={() => onPoseChange(value)}
                        />
                    ))}
                </Row>
                <AppText variant="smallStrong" color="success">
                    {describeComparison(comparedPhotos, comparedWeights, units)}
                </AppText>
            </Row>
            {posePhotos.length === 0 ? (
                <EmptyState
                    icon="body-outline"
                    title={`No ${pose} photos yet`}
                    message="Photos of this pose will appear here, side by side."
                />
            ) : (
                <Row style={styles.cards}>
                    {comparedPhotos.map((photo, index) => (
                        <PhotoCard
                            key={photo.id}
                            photo={photo}
                            weight={comparedWeights[index]}
                            viewerName={viewerName}
                            units={units}
                            today={today}
                            onPress={() => onOpen(photo)}
                        />
                    ))}
                    {comparedPhotos.length === 1 && (
                        <View style={styles.emptySide}>
                            <AppIcon name="images-outline" size={28} color="onSurfaceMuted" />
                            <AppText variant="small" color="onSurfaceMuted" align="center">
                                {`The next ${pose} photo appears here`}
                            </AppText>
                        </View>
                    )}
                </Row>
            )}
            {posePhotos.length > 2 && (
                <PhotoGrid
                    key={pose}
                    photos={posePhotos}
                    comparedPhotos={comparedPhotos}
                    today={today}
                    onSelect={pickPhoto}
                />
            )}
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        poses: { flexShrink: 1 },
        cards: { alignItems: 'stretch' },
        emptySide: {
            width: '49%',
            alignItems: 'center',
            justifyContent: 'center',
            gap: spacing.sm,
            padding: spacing.lg,
            borderRadius: radii.card,
            borderWidth: 1,
            borderStyle: 'dashed',
            borderColor: colors.borderStrong,
        },
    });

export default PhotoCompare;
