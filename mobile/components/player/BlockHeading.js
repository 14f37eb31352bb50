import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { selectBlock, selectIsInCircuit, selectNextExerciseName } from '../../src/store/player/selectors';
import { skipBlock } from '../../src/store/player/sessionChanges';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { formatSessionBlock } from '../../src/utils/playerFormat';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';

const selectHeading = state => {
    const block = selectBlock(state);
    const { exerciseId, exerciseName, format, target, perSide, notes } = block;
    const nextName = format === 'sets' && selectNextExerciseName(state);
    const subtitle = joinDetails(
        block.isSkipped && 'Skipped',
        block.isWarmUp && 'Warm-up',
        selectIsInCircuit(state) && 'Circuit',
        format === 'emom' ? 'Every minute, on the minute' : formatSessionBlock(block),
    );

    return { exerciseId, exerciseName, format, target, perSide, notes, subtitle, nextName };
};

const RoundTarget = ({ target: { reps, seconds }, perSide }) => (
    <AppText variant="display" color="accent">
        {seconds ?? reps}
        <AppText variant="bodyStrong" color="accent">
            {` ${seconds ? 's' : 'reps'}${perSide ? ' a side' : ''}`}
        </AppText>
    </AppText>
);

/** The current exercise, its target and the coach's notes. */
const BlockHeading = () => {
    const navigation = useNavigation();
    const changeSession = useSessionChange();
    const { exerciseId, exerciseName, format, target, perSide, notes, subtitle, nextName } = useSelector(
        selectHeading,
        shallowEqual,
    );
    const hasRoundTarget = format === 'emom' && Boolean(target.reps || target.seconds);
    return (
        <>
            <Row gap={0}>
                <View style={styles.titles}>
                    <AppText role="heading" aria-live="polite" variant="title">
                        {exerciseName}
                    </AppText>
                    <View style={styles.details}>
                        <AppText variant="small" color="onSurfaceVariant">
                            {subtitle}
                        </AppText>
                        {Boolean(nextName) && (
                            <AppText variant="small" color="onSurfaceMuted">{`Next: ${nextName}`}</AppText>
                        )}
                    </View>
                </View>
                {hasRoundTarget ? (
                    <RoundTarget target={target} perSide={perSide} />
                ) : (
                    <IconButton
                        icon="information-circle-outline"
                        label="How to do it"
                        color="onSurfaceVariant"
                        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
                    />
                )}
                {format === 'sets' && (
                    <IconButton
                        icon="play-skip-forward-outline"
                        label="Skip exercise"
                        color="onSurfaceVariant"
                        onPress={() => changeSession(skipBlock)}
                    />
                )}
            </Row>
            <Notice message={notes} tone="accent" icon="chatbubble-ellipses-outline" />
        </>
    );
};

const styles = StyleSheet.create({
    titles: { flex: 1, gap: spacing.xxs, paddingRight: spacing.sm },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});

export default BlockHeading;
