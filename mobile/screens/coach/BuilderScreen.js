import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const BuilderScreen = () => (
    <Screen>
        <TopBar title="Builder" />
    </Screen>
);

export default BuilderScreen;
