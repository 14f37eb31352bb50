import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const CommunityScreen = () => (
    <Screen>
        <TopBar title="Community" />
    </Screen>
);

export default CommunityScreen;
