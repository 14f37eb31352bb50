import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { capitalizeFirst, joinDetails } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import ExerciseThumbnail from './ExerciseThumbnail';
import { formatEquipment } from './filterOptions';

/** One of the two cells in a row of the exercise grid. */
const ExerciseCard = ({ exercise, onSelect }) => (
    <Card isFlush onPress={() => onSelect(exercise)} style={styles.card}>
        <ExerciseThumbnail exerciseId={exercise.id} style={styles.thumbnail} />
        <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
                {exercise.name}
            </AppText>
            <AppText variant="small" color="onSurfaceMuted" numberOfLines={2}>
                {joinDetails(capitalizeFirst(exercise.category), formatEquipment(exercise.equipment))}
            </AppText>
        </View>
    </Card>
);

const styles = StyleSheet.create({
    card: { width: '48.3%' },
    thumbnail: { width: '100%', height: 108, borderRadius: 0 },
    text: { gap: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

export default memo(ExerciseCard);
