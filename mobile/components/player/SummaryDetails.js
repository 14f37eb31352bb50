import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { listLogStats } from '../../src/utils/logFormat';
import { formatWorkoutsDone } from '../../src/utils/trainingFormat';
import EffortCard from '../history/EffortCard';
import LogPills from '../history/LogPills';
import SectionHeader from '../SectionHeader';
import StatRow from '../StatRow';
import SummaryExerciseList from './SummaryExerciseList';
import { HERO_OVERLAP } from './SummaryHero';

/** What follows the hero of a workout's summary. It mounts after the hero, while the screen slides in. */
const SummaryDetails = ({ log, enrollment, badges, units }) => {
    const isMounted = useDeferredValue(true, false);
    if (!isMounted) {
        return null;
    }
    return (
        <>
            <StatRow stats={listLogStats(log, units)} style={styles.stats} />
            <EffortCard log={log} />
            <SectionHeader
                title={`${log.title} complete`}
                aside={enrollment && formatWorkoutsDone(enrollment)}
            />
            <LogPills log={log} />
            {log.sets.length > 0 && <SummaryExerciseList log={log} badges={badges} units={units} />}
        </>
    );
};

const styles = StyleSheet.create({
    stats: { marginTop: -HERO_OVERLAP - spacing.md },
});

export default SummaryDetails;
