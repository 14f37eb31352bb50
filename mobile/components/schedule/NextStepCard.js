import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import {
    selectAssignments,
    selectNextWorkoutItem,
    selectStartedEnrollments,
} from '../../src/store/training/planSelectors';
import { resumePlan } from '../../src/store/training/scheduleActions';
import { selectEnrollmentById } from '../../src/store/training/selectors';
import { formatDay, joinDetails } from '../../src/utils/format';
import Button from '../Button';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import EnrollmentCard from '../plans/EnrollmentCard';
import NoPlanCard from './NoPlanCard';
import RestDayCard from './RestDayCard';

const PausedPlanRow = ({ enrollment }) => {
    const dispatch = useDispatch();
    return (
        <ListRow
            title="Plan paused"
            subtitle={enrollment.planTitle}
            leading={<IconTile icon="pause" tone="warning" />}
            action={<Button label="Resume" isCompact onPress={() => dispatch(resumePlan(enrollment))} />}
        />
    );
};

const NextWorkoutRow = ({ item, date, isRestDay }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const enrollment = useSelector(state => selectEnrollmentById(state, item.enrollmentId));
    const summary = joinDetails(item.title, formatDay(item.date, today));

    const getContent = () => {
        if (enrollment?.startDate > date) {
            return { title: `${enrollment.planTitle} starts soon`, subtitle: summary, icon: 'flag-outline' };
        }
        return isRestDay
            ? { title: 'Rest day', subtitle: `Next: ${summary}`, icon: 'moon-outline' }
            : { title: 'Up next', subtitle: summary, icon: 'calendar-outline' };
    };

    const { icon, ...texts } = getContent();
    return (
        <ListRow
            {...texts}
            leading={<IconTile icon={icon} />}
            onPress={() =>
                navigation.navigate('WorkoutPreview', { workoutId: item.refId, scheduledItemId: item.id })
            }
        />
    );
};

/** For a date with no workout left to do: the next workout, a paused or waiting plan, or the way to a plan. */
const NextStepCard = ({ date, isRestDay }) => {
    const startedEnrollments = useSelector(selectStartedEnrollments);
    const [assignment] = useSelector(selectAssignments);
    const nextItem = useSelector(state => selectNextWorkoutItem(state, { from: date }));
    const pausedEnrollments = startedEnrollments.filter(enrollment => enrollment.status === 'paused');

    if (nextItem) {
        return (
            <ListCard>
                <NextWorkoutRow item={nextItem} date={date} isRestDay={isRestDay} />
            </ListCard>
        );
    }
    if (pausedEnrollments.length > 0) {
        return (
            <ListCard>
                {pausedEnrollments.map(enrollment => (
                    <PausedPlanRow key={enrollment.id} enrollment={enrollment} />
                ))}
            </ListCard>
        );
    }
    if (assignment) {
        return <EnrollmentCard enrollment={assignment} />;
    }
    return startedEnrollments.length === 0 ? <NoPlanCard /> : isRestDay && <RestDayCard />;
};

export default NextStepCard;
