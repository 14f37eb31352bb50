import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ShareWorkoutButton from '../../components/chat/ShareWorkoutButton';
import HeroScrollView from '../../components/HeroScrollView';
import EffortCard from '../../components/history/EffortCard';
import LogPills from '../../components/history/LogPills';
import MissingLog from '../../components/history/MissingLog';
import SummaryExerciseList from '../../components/player/SummaryExerciseList';
import SummaryHero, { HERO_OVERLAP } from '../../components/player/SummaryHero';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StatRow from '../../components/StatRow';
import { selectUnits } from '../../src/store/account/selectors';
import { selectLogBadges, selectLogEnrollment } from '../../src/store/training/logSelectors';
import { selectLogById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { listLogStats } from '../../src/utils/logFormat';
import { formatWorkoutsDone } from '../../src/utils/trainingFormat';

const WorkoutSummaryScreen = ({ navigation, route: { params } }) => {
    const units = useSelector(selectUnits);
    const log = useSelector(state => selectLogById(state, params.logId));
    const badges = useSelector(state => selectLogBadges(state, params.logId));
    const enrollment = useSelector(state => log && selectLogEnrollment(state, log));
    // The celebration answers the tap; the exercises follow while the screen slides in.
    const isListMounted = useDeferredValue(true, false);
    if (!log) {
        return <MissingLog logId={params.logId} status="missing" />;
    }
    return (
        <Screen isFullBleed hasHeroTop>
            <HeroScrollView contentStyle={styles.content}>
                <SummaryHero
                    badges={badges}
                    units={units}
                    finishedEnrollment={enrollment?.status === 'completed' ? enrollment : null}
                />
                <StatRow stats={listLogStats(log, units)} style={styles.stats} />
                <EffortCard log={log} />
                <SectionHeader
                    title={`${log.title} complete`}
                    aside={enrollment && formatWorkoutsDone(enrollment)}
                />
                <LogPills log={log} />
                {isListMounted && log.sets.length > 0 && (
                    <SummaryExerciseList log={log} badges={badges} units={units} />
                )}
            </HeroScrollView>
            <ActionFooter>
                <ShareWorkoutButton log={log} />
                <Button label="Done" isFlexible onPress={() => navigation.popToTop()} />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { paddingTop: 0 },
    stats: { marginTop: -HERO_OVERLAP - spacing.md },
});

export default WorkoutSummaryScreen;
