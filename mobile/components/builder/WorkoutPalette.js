import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { radii, sizes, spacing, TONES, useAppTheme } from '../../src/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';

const WorkoutOption = ({ mark, isSelected, onPress }) => {
    const { colors } = useAppTheme();
    const width = useIsLargeText() ? '100%' : '48.8%';
    const { color, fill } = TONES[mark.tone];
    return (
        <Card
            role="radio"
            aria-label={mark.title}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, { width, borderColor: isSelected ? colors[color] : colors.border }]}
        >
            <View style={[styles.mark, { backgroundColor: colors[isSelected ? color : fill] }]}>
                <AppText
                    variant="smallStrong"
                    color={isSelected ? 'surface' : color}
                    maxFontSizeMultiplier={1}
                >
                    {mark.label}
                </AppText>
            </View>
            <View style={styles.text}>
                <AppText variant="smallStrong" numberOfLines={2}>
                    {mark.title}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">{`${mark.estMinutes} min`}</AppText>
            </View>
        </Card>
    );
};

/** The choices for the selected day. `onChange` receives a workout's id, or null for a rest day. */
const WorkoutPalette = ({ marks, workoutId, onChange, onBrowse }) => (
    <View style={styles.palette}>
        {marks.length > 0 && (
            <View role="radiogroup" aria-label="Workout" style={styles.options}>
                {marks.map(mark => (
                    <WorkoutOption
                        key={mark.id}
                        mark={mark}
                        isSelected={mark.id === workoutId}
                        onPress={() => onChange(mark.id)}
                    />
                ))}
            </View>
        )}
        <Row>
            <Button
                label="Rest day"
                icon="moon-outline"
                variant="neutral"
                isCompact
                isFlexible
                disabled={!workoutId}
                onPress={() => onChange(null)}
            />
            <Button
                label="All workouts"
                icon="search-outline"
                variant={marks.length > 0 ? 'neutral' : 'secondary'}
                isCompact
                isFlexible
                onPress={onBrowse}
            />
        </Row>
    </View>
);

const styles = StyleSheet.create({
    palette: { gap: spacing.sm },
    options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
    option: {
        minHeight: sizes.control + spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        borderWidth: 1.5,
    },
    mark: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.thumbnail,
    },
    text: { flex: 1 },
});

export default WorkoutPalette;
