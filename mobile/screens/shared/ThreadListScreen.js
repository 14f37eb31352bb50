import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const ThreadListScreen = () => (
    <Screen>
        <TopBar title="Messages" />
    </Screen>
);

export default ThreadListScreen;
