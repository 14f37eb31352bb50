import ClientPlanForm from '../../components/builder/ClientPlanForm';
import PlanForm from '../../components/builder/PlanForm';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useEnrollmentPlanQuery } from '../../src/store/builder/queries';

const ClientPlan = ({ enrollmentId, clientName }) => {
    const query = useEnrollmentPlanQuery(enrollmentId, { refetchOnFocus: false });
    return query.currentData ? (
        <ClientPlanForm
            enrollmentId={enrollmentId}
            clientName={clientName}
            enrollmentPlan={query.currentData}
        />
    ) : (
        <ScreenScrollView>
            <OfflineBanner message="Customizing needs a connection." />
            <QueryContent query={query} />
        </ScreenScrollView>
    );
};

/** With `enrollmentId`, it customizes that client's running plan. */
const PlanEditorScreen = ({ route }) => {
    const { enrollmentId, clientName } = route.params ?? {};
    if (!enrollmentId) {
        return <PlanForm />;
    }
    return (
        <Screen>
            <ClientScreenHeader title="Customize plan" clientName={clientName} />
            <ClientPlan enrollmentId={enrollmentId} clientName={clientName} />
        </Screen>
    );
};

export default PlanEditorScreen;
