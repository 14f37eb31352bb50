import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { formatCompliance, formatLastActivity } from '../../src/utils/clientFormat';
import AppText from '../AppText';
import LinearProgress from '../LinearProgress';
import ListRow from '../ListRow';
import Pill from '../Pill';
import UserAvatar from '../UserAvatar';

const OnTrackRow = ({ client, now, onPress }) => {
    const { displayName, compliancePercent, openPlans } = client;
    const isWaitingToStart = openPlans.every(plan => plan.status === 'assigned');
    const isPaused = !isWaitingToStart && openPlans.every(plan => plan.status !== 'active');
    return (
        <ListRow
            title={displayName}
            titleAccessory={
                (isWaitingToStart || isPaused) && <Pill label={isPaused ? 'Paused' : 'Plan not started'} />
            }
            subtitle={formatLastActivity(client, now)}
            leading={<UserAvatar name={displayName} />}
            hasChevron={false}
            onPress={onPress}
            trailing={
                compliancePercent !== null && (
                    <View style={styles.compliance}>
                        <AppText variant="heading" align="right">
                            {formatCompliance(compliancePercent)}
                        </AppText>
                        <LinearProgress fraction={compliancePercent / 100} tone="success" height={4} />
                    </View>
                )
            }
        />
    );
};

const styles = StyleSheet.create({
    compliance: { minWidth: 54, gap: spacing.xs },
});

export default OnTrackRow;
