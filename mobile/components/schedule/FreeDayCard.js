import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../src/store/environment';
import {
    selectAssignments,
    selectNextWorkoutItem,
    selectStartedEnrollments,
} from '../../src/store/training/planSelectors';
import { resumePlan } from '../../src/store/training/scheduleActions';
import { formatDay } from '../../src/utils/format';
import Button from '../Button';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import EnrollmentCard from '../plans/EnrollmentCard';
import NoPlanCard from './NoPlanCard';

/** What Today shows for a date with no workout: a rest day, a paused or waiting plan, or no plan. */
const FreeDayCard = ({ date }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const startedEnrollments = useSelector(selectStartedEnrollments);
    const [assignment] = useSelector(selectAssignments);
    const nextItem = useSelector(state => selectNextWorkoutItem(state, { from: date }));

    if (startedEnrollments.length === 0) {
        return assignment ? <EnrollmentCard enrollment={assignment} /> : <NoPlanCard />;
    }
    if (startedEnrollments.every(enrollment => enrollment.status === 'paused')) {
        return (
            <ListCard>
                {startedEnrollments.map(enrollment => (
                    <ListRow
                        key={enrollment.id}
                        title={`${enrollment.planTitle} is paused`}
                        subtitle="Pick it up when you’re ready"
                        leading={<IconTile icon="pause" tone="warning" />}
                        action={
                            <Button
                                label="Resume"
                                isCompact
                                onPress={() => dispatch(resumePlan(enrollment))}
                            />
                        }
                    />
                ))}
            </ListCard>
        );
    }
    return (
        <ListCard>
            <ListRow
                title="Rest day"
                subtitle={
                    nextItem
                        ? `Next: ${nextItem.title} · ${formatDay(nextItem.date, today)}`
                        : 'Nothing planned'
                }
                leading={<IconTile icon="moon-outline" />}
                onPress={
                    nextItem &&
                    (() =>
                        navigation.navigate('WorkoutPreview', {
                            workoutId: nextItem.refId,
                            scheduledItemId: nextItem.id,
                        }))
                }
            />
        </ListCard>
    );
};

export default FreeDayCard;
