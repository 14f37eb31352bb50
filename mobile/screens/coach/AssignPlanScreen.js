import AppText from '../../components/AppText';
import AssignFooter from '../../components/coaching/AssignFooter';
import ClientPicker from '../../components/coaching/ClientPicker';
import PlanPicker from '../../components/coaching/PlanPicker';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useFormState from '../../src/hooks/useFormState';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useAssignPlanMutation } from '../../src/store/coaching/clientQueries';
import { formatCount } from '../../src/utils/format';

const describeResult = ({ assignedClientIds, skippedClientIds }) => {
    if (assignedClientIds.length === 0) {
        return 'They already have this plan';
    }
    const assignedText = `Assigned to ${formatCount(assignedClientIds.length, 'client')}`;
    return skippedClientIds.length > 0
        ? `${assignedText}. ${skippedClientIds.length} already had it.`
        : assignedText;
};

const AssignPlanScreen = ({ navigation, route }) => {
    const showSnackbar = useSnackbar();
    const [assignPlan] = useAssignPlanMutation();

    const form = useFormState({
        initialValues: { planId: route.params?.planId ?? null, clientIds: route.params?.clientIds ?? [] },
        validate: ({ planId, clientIds }) => ({
            planId: !planId && 'Choose a plan',
            clientIds: clientIds.length === 0 && 'Choose at least one client',
        }),
        onSubmit: async assignment => {
            showSnackbar(describeResult(await assignPlan(assignment).unwrap()));
            navigation.goBack();
        },
    });
    const { planId, clientIds } = form.values;

    return (
        <Screen>
            <StackHeader title="Assign a plan" />
            <ScreenScrollView>
                <OfflineBanner message="Assigning needs a connection." />
                <PlanPicker value={planId} onChange={id => form.setValue('planId', id)} />
                {Boolean(planId) && (
                    <>
                        <AppText variant="small" color="onSurfaceMuted">
                            Each client gets a notification and picks their own start date.
                        </AppText>
                        <ClientPicker
                            selectedIds={clientIds}
                            onChange={ids => form.setValue('clientIds', ids)}
                        />
                    </>
                )}
            </ScreenScrollView>
            <AssignFooter form={form} />
        </Screen>
    );
};

export default AssignPlanScreen;
