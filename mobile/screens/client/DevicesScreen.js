import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DailyMetricsCard from '../../components/health/DailyMetricsCard';
import LinkedSourceCard from '../../components/health/LinkedSourceCard';
import UnlinkedSourceRow from '../../components/health/UnlinkedSourceRow';
import ListCard from '../../components/ListCard';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import useSourceActions from '../../src/hooks/useSourceActions';
import { useServices } from '../../src/services/context';
import { syncLinkedSources } from '../../src/store/health/actions';
import { selectDailyMetrics, selectSources } from '../../src/store/health/selectors';
import { spacing } from '../../src/theme';
import { PROVIDER_NAMES } from '../../src/utils/healthFormat';

const DevicesScreen = () => {
    const dispatch = useDispatch();
    const refresh = useRefresh(() => dispatch(syncLinkedSources()));
    const { provider } = useServices().healthSource;
    const sources = useSelector(state => selectSources(state, provider));
    const hasMetrics = useSelector(state => selectDailyMetrics(state).length > 0);
    const { connect, disconnect, sync, busyGroups, problem } = useSourceActions();
    const connectedSources = sources.filter(source => source.status !== 'available');
    const availableSources = sources.filter(source => source.status === 'available');

    const getSourceProps = source => ({
        source,
        isBusy: busyGroups.includes(source.dataGroup),
        problem: problem?.dataGroup === source.dataGroup ? problem : null,
        onDisconnect: disconnect,
    });

    return (
        <Screen>
            <StackHeader title="Devices" />
            <ScreenScrollView refresh={refresh}>
                <OfflineBanner message="We’ll import later." />
                <AppText color="onSurfaceVariant">
                    Your watch, scale and nutrition app reach Matside through {PROVIDER_NAMES[provider]}, so
                    there’s nothing to type.
                </AppText>
                <SnapshotContent>
                    {connectedSources.length > 0 && <SectionHeader title="Connected" />}
                    {connectedSources.map(source =>
                        source.status === 'linked' ? (
                            <LinkedSourceCard
                                key={source.dataGroup}
                                onSync={sync}
                                {...getSourceProps(source)}
                            />
                        ) : (
                            <Card key={source.dataGroup} isFlush>
                                <UnlinkedSourceRow onConnect={connect} {...getSourceProps(source)} />
                            </Card>
                        ),
                    )}
                    {availableSources.length > 0 && (
                        <>
                            <SectionHeader title="Available" />
                            <ListCard>
                                {availableSources.map(source => (
                                    <UnlinkedSourceRow
                                        key={source.dataGroup}
                                        onConnect={connect}
                                        {...getSourceProps(source)}
                                    />
                                ))}
                            </ListCard>
                        </>
                    )}
                    <Row style={styles.note}>
                        <AppIcon name="shield-checkmark-outline" size={18} color="onSurfaceMuted" />
                        <AppText variant="small" color="onSurfaceMuted" style={styles.noteText}>
                            A coach you’re connected to can see what you import. If you and a device log the
                            same day, both are kept and your charts show yours.
                        </AppText>
                    </Row>
                    {hasMetrics && <DailyMetricsCard />}
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    note: { alignItems: 'flex-start', paddingHorizontal: spacing.xs },
    noteText: { flex: 1 },
});

export default DevicesScreen;
