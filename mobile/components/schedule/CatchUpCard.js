import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useRecordRange from '../../src/hooks/useRecordRange';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectDeviceValue, setDeviceValue } from '../../src/store/deviceValues';
import { selectToday } from '../../src/store/environment';
import { scheduledItems } from '../../src/store/training/collections';
import { selectBacklogs } from '../../src/store/training/planSelectors';
import { shiftPlan } from '../../src/store/training/scheduleActions';
import { spacing } from '../../src/theme';
import { formatCount } from '../../src/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import Row from '../Row';

/** The device value that holds, by enrollment id, the id of the last missed item that the user dismissed. */
const DISMISSALS_KEY = 'dismissedBacklogs';

const BacklogChoice = ({ enrollment, items, missedCount, onDismiss }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const today = useSelector(selectToday);
    // The first missed workout may be older than the snapshot.
    const isComplete = items.length === missedCount;
    const { status } = useRecordRange(scheduledItems, {
        from: enrollment.startDate,
        to: today,
        isSkipped: isComplete,
    });

    const catchUp = async () => {
        await dispatch(shiftPlan(items[0], today));
        showSnackbar(`${enrollment.planTitle} picks up today`);
    };

    return (
        <Card>
            <Row gap={spacing.md}>
                <IconTile icon="refresh" />
                <AppText role="heading" variant="heading" style={styles.title}>
                    Pick up where you left off?
                </AppText>
            </Row>
            <AppText color="onSurfaceVariant">
                {`${formatCount(missedCount, 'workout')} slipped by. We can move ${enrollment.planTitle} so that the first of them is today.`}
            </AppText>
            <Row style={styles.actions}>
                <Button label="No thanks" variant="neutral" isCompact isFlexible onPress={onDismiss} />
                <Button
                    label="Move my plan"
                    disabled={status === 'loading'}
                    isCompact
                    isFlexible
                    onPress={catchUp}
                />
            </Row>
        </Card>
    );
};

/** After several missed workouts, offers to shift the plan. A dismissal lasts until the next miss. */
const CatchUpCard = () => {
    const dispatch = useDispatch();
    const dismissals = useSelector(state => selectDeviceValue(state, DISMISSALS_KEY));
    const backlog = useSelector(selectBacklogs).find(
        ({ enrollment, items }) => dismissals?.[enrollment.id] !== items.at(-1).id,
    );
    if (!backlog) {
        return null;
    }

    const dismissBacklog = () =>
        dispatch(
            setDeviceValue(DISMISSALS_KEY, {
                ...dismissals,
                [backlog.enrollment.id]: backlog.items.at(-1).id,
            }),
        );

    return <BacklogChoice {...backlog} onDismiss={dismissBacklog} />;
};

const styles = StyleSheet.create({
    title: { flex: 1 },
    actions: { alignItems: 'stretch' },
});

export default CatchUpCard;
