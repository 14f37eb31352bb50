import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useRequestAction from '../../src/hooks/useRequestAction';
import { useEndClientPlanMutation } from '../../src/store/coaching/clientQueries';
import { spacing } from '../../src/theme';
import { formatEnrollmentStatus } from '../../src/utils/planWeeks';
import AppText from '../AppText';
import Card from '../Card';
import LinkButton from '../LinkButton';
import Pill from '../Pill';
import Row from '../Row';
import WorkoutWeeks from './WorkoutWeeks';

const buildEndQuestion = ({ status, planTitle }, clientName) =>
    status === 'assigned'
        ? {
              title: `Remove ${planTitle}?`,
              message: `${clientName} hasn’t started it. You can assign it again later.`,
              confirmLabel: 'Remove plan',
          }
        : {
              title: `End ${planTitle}?`,
              message: `The remaining workouts leave the schedule. ${clientName} keeps every log.`,
              confirmLabel: 'End plan now',
          };

/** A plan that the client has open: running, paused or assigned. */
const ClientPlanCard = ({ enrollment, clientName }) => {
    const navigation = useNavigation();
    const runAction = useRequestAction();
    const [endPlan] = useEndClientPlanMutation();
    const { id, status, planTitle, doneDayIndexes, missedDayIndexes } = enrollment;
    const isStarted = status !== 'assigned';

    const handleEnd = () =>
        runAction({
            confirmation: buildEndQuestion(enrollment, clientName),
            sendRequest: () => endPlan({ id }).unwrap(),
            successMessage: `${planTitle} ${isStarted ? 'ended' : 'removed'}`,
        });

    return (
        <Card>
            <Row isSpread isWrapping>
                <AppText variant="bodyStrong" style={styles.title}>
                    {planTitle}
                </AppText>
                {status === 'active' ? (
                    <AppText variant="small" color="onSurfaceMuted">
                        {doneDayIndexes.length} done · {missedDayIndexes.length} missed
                    </AppText>
                ) : (
                    <Pill label={formatEnrollmentStatus(enrollment)} />
                )}
            </Row>
            {isStarted && <WorkoutWeeks enrollment={enrollment} />}
            <Row isSpread style={styles.actions}>
                <LinkButton
                    label="Customize"
                    onPress={() => navigation.navigate('PlanEditor', { enrollmentId: id, clientName })}
                />
                <LinkButton
                    label={isStarted ? 'End plan' : 'Remove'}
                    color="onSurfaceVariant"
                    onPress={handleEnd}
                />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    title: { flexShrink: 1 },
    actions: { marginTop: spacing.xxs },
});

export default ClientPlanCard;
