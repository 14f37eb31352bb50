import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import ExerciseThumbnail from '../../components/library/ExerciseThumbnail';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useSessionChange from '../../src/hooks/useSessionChange';
import { selectBlock } from '../../src/store/player/selectors';
import { swapExercise } from '../../src/store/player/sessionChanges';
import { selectExercisesById, selectLastPerformance } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';

const ExerciseSwapScreen = ({ navigation }) => {
    const store = useStore();
    const changeSession = useSessionChange();
    const [{ exerciseId, exerciseName }] = useState(() => selectBlock(store.getState()));
    const exercisesById = useSelector(selectExercisesById);
    const { easierExerciseId, harderExerciseId } = exercisesById[exerciseId] ?? {};
    const alternatives = [
        { label: 'Easier', tone: 'success', exercise: exercisesById[easierExerciseId] },
        { label: 'Harder', tone: 'warning', exercise: exercisesById[harderExerciseId] },
    ].filter(({ exercise }) => exercise && !exercise.isArchived);

    const handleSelect = exercise => {
        if (exercise.id !== exerciseId) {
            const previousSets = selectLastPerformance(store.getState(), exercise.id)?.sets ?? [];
            changeSession(swapExercise, { exercise, previousSets });
        }
        navigation.goBack();
    };

    const header = (
        <View style={styles.header}>
            <SectionHeader title="Suggested" />
            <ListCard>
                {alternatives.map(({ label, tone, exercise }) => (
                    <ListRow
                        key={label}
                        title={exercise.name}
                        leading={<ExerciseThumbnail exerciseId={exercise.id} />}
                        trailing={<Pill label={label} tone={tone} />}
                        hasChevron={false}
                        onPress={() => handleSelect(exercise)}
                    />
                ))}
            </ListCard>
            <SectionHeader title="All exercises" />
        </View>
    );

    return (
        <Screen>
            <StackHeader title={`Swap ${exerciseName}`} />
            <ExerciseBrowser header={alternatives.length > 0 ? header : null} onSelect={handleSelect} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});

export default ExerciseSwapScreen;
