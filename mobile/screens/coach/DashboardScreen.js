import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const DashboardScreen = () => (
    <Screen>
        <TopBar title="Clients" />
    </Screen>
);

export default DashboardScreen;
