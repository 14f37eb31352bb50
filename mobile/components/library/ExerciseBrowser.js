import { findMatchingExercises } from '@matside/domain/librarySearch';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { selectExerciseIndex } from '../../src/store/library/selectors';
import { spacing } from '../../src/theme';
import EmptyState from '../EmptyState';
import ScreenList from '../ScreenList';
import SnapshotContent from '../SnapshotContent';
import ExerciseCard from './ExerciseCard';
import ExerciseFilters from './ExerciseFilters';

const NO_FILTERS = { query: '', category: null, equipment: null };

// In rows: little more than what is on screen.
const VIRTUALIZATION_PROPS = { initialNumToRender: 4, maxToRenderPerBatch: 2 };

// In screen heights. A keystroke redraws every mounted card, so a search keeps fewer.
const WINDOW_SIZES = { browsing: 3, searching: 2 };

// Cards hold no state, so a search updates the mounted ones instead of replacing them.
const getKeyByIndex = (_exercise, index) => String(index);

/** A screen body: `header`, then search, filters and a grid of the exercises that are not archived. */
const ExerciseBrowser = ({ onSelect, header }) => {
    const index = useSelector(selectExerciseIndex);
    const ownedEquipment = useSelector(state => selectUser(state).equipment);
    const [filters, setFilters] = useState(NO_FILTERS);
    const changeFilters = useCallback(changes => setFilters(previous => ({ ...previous, ...changes })), []);
    const exercises = useMemo(
        () => findMatchingExercises(index, { ...filters, ownedEquipment }),
        [index, filters, ownedEquipment],
    );

    return (
        <ScreenList
            {...VIRTUALIZATION_PROPS}
            windowSize={WINDOW_SIZES[filters.query ? 'searching' : 'browsing']}
            refresh={useRefresh()}
            data={exercises}
            keyExtractor={getKeyByIndex}
            numColumns={2}
            columnWrapperStyle={styles.row}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => <ExerciseCard exercise={item} onSelect={onSelect} />}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <ExerciseFilters
                        filters={filters}
                        ownedEquipment={ownedEquipment}
                        resultCount={exercises.length}
                        onChange={changeFilters}
                    />
                </View>
            }
            ListEmptyComponent={
                <SnapshotContent>
                    <EmptyState
                        icon="search-outline"
                        title="No exercises match"
                        message="Try another word, such as a muscle, or fewer filters."
                        action={{
                            label: 'Show all exercises',
                            variant: 'secondary',
                            onPress: () => setFilters(NO_FILTERS),
                        }}
                    />
                </SnapshotContent>
            }
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    row: { justifyContent: 'space-between' },
});

export default ExerciseBrowser;
