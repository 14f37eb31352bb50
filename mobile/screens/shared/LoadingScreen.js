import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SnapshotContent from '../../components/SnapshotContent';
import useSignOut from '../../src/hooks/useSignOut';

/** Shows while a signed-in user has no stored profile, which happens after stored data was unreadable. */
const LoadingScreen = () => {
    const confirmSignOut = useSignOut();
    return (
        <Screen>
            <ScreenScrollView>
                <SnapshotContent />
                <Button label="Sign out" variant="text" onPress={confirmSignOut} />
            </ScreenScrollView>
        </Screen>
    );
};

export default LoadingScreen;
