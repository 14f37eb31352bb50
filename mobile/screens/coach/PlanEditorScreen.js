import ClientPlanForm from '../../components/builder/ClientPlanForm';
import PlanForm from '../../components/builder/PlanForm';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useEnrollmentPlanQuery } from '../../src/store/builder/queries';

const ClientPlan = ({ enrollmentId, clientName = 'this client' }) => {
    const query = useEnrollmentPlanQuery(enrollmentId, { refetchOnFocus: false });
    return query.currentData ? (
        <ClientPlanForm
            enrollmentId={enrollmentId}
            clientName={clientName}
            enrollmentPlan={query.currentData}
        />
    ) : (
        <ScreenScrollView>
            <QueryContent query={query} />
        </ScreenScrollView>
    );
};

/** With `enrollmentId`, it customizes that client's running plan. */
const PlanEditorScreen = ({ route }) => {
    const { planId, copyOfId, enrollmentId, clientName } = route.params ?? {};
    if (enrollmentId) {
        return (
            <Screen>
                <StackHeader title="Customize plan" />
                <ClientPlan enrollmentId={enrollmentId} clientName={clientName} />
            </Screen>
        );
    }
    return (
        <Screen>
            <StackHeader title={planId ? 'Edit plan' : 'New plan'} />
            <PlanForm planId={planId} copyOfId={copyOfId} />
        </Screen>
    );
};

export default PlanEditorScreen;
