import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const ProgressScreen = () => (
    <Screen>
        <TopBar title="Progress" />
    </Screen>
);

export default ProgressScreen;
