import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const TodayScreen = () => (
    <Screen>
        <TopBar title="Today" />
    </Screen>
);

export default TodayScreen;
