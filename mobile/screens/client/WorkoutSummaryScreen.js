import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ShareWorkoutButton from '../../components/chat/ShareWorkoutButton';
import HeroScrollView from '../../components/HeroScrollView';
import MissingLog from '../../components/history/MissingLog';
import SummaryDetails from '../../components/player/SummaryDetails';
import SummaryHero from '../../components/player/SummaryHero';
import Screen from '../../components/Screen';
import { selectUnits } from '../../src/store/account/selectors';
import { selectLogBadges, selectLogEnrollment } from '../../src/store/training/logSelectors';
import { selectLogById } from '../../src/store/training/selectors';

const WorkoutSummaryScreen = ({ navigation, route: { params } }) => {
    const units = useSelector(selectUnits);
    const log = useSelector(state => selectLogById(state, params.logId));
    const badges = useSelector(state => selectLogBadges(state, params.logId));
    const enrollment = useSelector(state => log && selectLogEnrollment(state, log));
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
                <SummaryDetails log={log} enrollment={enrollment} badges={badges} units={units} />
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
});

export default WorkoutSummaryScreen;
