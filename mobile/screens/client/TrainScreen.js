import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const TrainScreen = () => (
    <Screen>
        <TopBar title="Train" />
    </Screen>
);

export default TrainScreen;
