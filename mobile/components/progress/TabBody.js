import { StyleSheet, View } from 'react-native';
import useRefresh from '../../src/hooks/useRefresh';
import { spacing } from '../../src/theme';
import Button from '../Button';
import FailedWriteList from '../FailedWriteList';
import OfflineBanner from '../OfflineBanner';
import ScreenScrollView from '../ScreenScrollView';
import SnapshotContent from '../SnapshotContent';

/** The scrolling body of a Progress tab. `action` (Button props) stays in reach below it. */
const TabBody = ({ failedWriteTypes = [], action, onRefresh, children }) => (
    <>
        <ScreenScrollView refresh={useRefresh(onRefresh)} contentStyle={styles.content}>
            <OfflineBanner />
            <FailedWriteList types={failedWriteTypes} />
            <SnapshotContent>{children}</SnapshotContent>
        </ScreenScrollView>
        {action && (
            <View style={styles.footer}>
                <Button {...action} />
            </View>
        )}
    </>
);

const styles = StyleSheet.create({
    content: { paddingBottom: spacing.lg },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

export default TabBody;
