import { toLocalDate } from '@matside/domain/timezones';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useDiscardWorkout from '../../src/hooks/useDiscardWorkout';
import useFocusedSelector from '../../src/hooks/useFocusedSelector';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { selectWorkoutSession } from '../../src/store/player/selectors';
import { countSessionSets } from '../../src/store/player/steps';
import { spacing } from '../../src/theme';
import { formatCount, formatDay } from '../../src/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import LinearProgress from '../LinearProgress';
import Row from '../Row';

/** Shows the workout in progress, if there is one. */
const ResumeWorkoutCard = () => {
    const navigation = useNavigation();
    const discardWorkout = useDiscardWorkout();
    const session = useFocusedSelector(selectWorkoutSession);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    if (!session) {
        return null;
    }
    const { doneCount, totalCount } = countSessionSets(session);
    const startDate = toLocalDate(session.log.startedAt, timezone);
    const status = startDate < today ? `Unfinished · ${formatDay(startDate, today)}` : 'In progress';
    return (
        <Card>
            <Row gap={spacing.md}>
                <ExerciseThumbnail exerciseId={session.blocks[session.blockIndex].exerciseId} />
                <View style={styles.text}>
                    <AppText variant="heading" numberOfLines={2}>
                        {session.log.title}
                    </AppText>
                    <AppText variant="small" color="onSurfaceMuted">
                        {`${status} · ${doneCount} of ${formatCount(totalCount, 'set')}`}
                    </AppText>
                </View>
            </Row>
            <LinearProgress fraction={doneCount / totalCount} height={6} />
            <Row>
                <Button label="Discard" variant="neutral" isCompact isFlexible onPress={discardWorkout} />
                <Button
                    label="Resume"
                    icon="play"
                    isCompact
                    isFlexible
                    onPress={() => navigation.navigate('WorkoutPlayer')}
                />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1 },
});

export default ResumeWorkoutCard;
