import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBlock, selectBlockIndex, selectWorkoutSession } from '../../src/store/player/selectors';
import { countDoneSets } from '../../src/store/player/steps';
import { spacing } from '../../src/theme';
import LinearProgress from '../LinearProgress';
import Row from '../Row';

// Marks the current block before its first set is done.
const MIN_CURRENT_FRACTION = 0.12;

const Segment = ({ blockIndex, isCurrent }) => {
    const fraction = useSelector(state => {
        const block = selectBlock(state, blockIndex);
        return countDoneSets(block) / block.sets.length;
    });
    return (
        <LinearProgress
            fraction={isCurrent ? Math.max(fraction, MIN_CURRENT_FRACTION) : fraction}
            height={4}
            trackColor="border"
            style={styles.segment}
        />
    );
};

/** A bar with one segment per block of the workout in progress. */
const BlockProgress = () => {
    const blockCount = useSelector(state => selectWorkoutSession(state).blocks.length);
    const currentIndex = useSelector(selectBlockIndex);
    return (
        <Row
            accessible
            role="img"
            aria-label={`Exercise ${currentIndex + 1} of ${blockCount}`}
            gap={blockCount > 20 ? 1 : spacing.xs}
            style={styles.bar}
        >
            {Array.from({ length: blockCount }, (_, index) => (
                <Segment key={index} blockIndex={index} isCurrent={index === currentIndex} />
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    bar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
    segment: { flex: 1 },
});

export default BlockProgress;
