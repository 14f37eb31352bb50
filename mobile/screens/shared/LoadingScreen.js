import { StyleSheet } from 'react-native';
import LogoTile from '../../components/auth/LogoTile';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SnapshotContent from '../../components/SnapshotContent';
import useSignOut from '../../src/hooks/useSignOut';
import { spacing } from '../../src/theme';

/** Shows while a signed-in user has no stored profile, which happens after stored data was unreadable. */
const LoadingScreen = () => {
    const confirmSignOut = useSignOut();
    return (
        <Screen>
            <ScreenScrollView>
                <Row isSpread style={styles.header}>
                    <LogoTile />
                    <LinkButton label="Sign out" color="onSurfaceVariant" onPress={confirmSignOut} />
                </Row>
                <SnapshotContent />
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { paddingVertical: spacing.sm },
});

export default LoadingScreen;
