import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { useServices } from '../../src/services/context';
import { selectIsOnline, selectTimezone, selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { formatSyncTime, PROVIDER_NAMES } from '../../src/utils/healthFormat';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Pill from '../Pill';
import Row from '../Row';
import { DATA_GROUP_DETAILS } from './dataGroups';
import SourceProblem from './SourceProblem';
import SourceStats from './SourceStats';

const LinkedSourceCard = ({ source, isBusy, problem, onSync, onDisconnect }) => {
    const { dataGroup, lastSyncAt } = source;
    const { title, icon, tone } = DATA_GROUP_DETAILS[dataGroup];
    const { provider } = useServices().healthSource;
    const isNarrow = useIsNarrow();
    const isOnline = useSelector(selectIsOnline);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);

    return (
        <Card isFlush style={styles.card}>
            <ListRow
                title={title}
                subtitle={
                    lastSyncAt ? `Synced ${formatSyncTime(lastSyncAt, today, timezone)}` : 'Not synced yet'
                }
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={!isNarrow && <Pill label="Linked" icon="checkmark" tone="success" />}
            >
                <AppText variant="small" color="onSurfaceMuted">
                    From {PROVIDER_NAMES[provider]}
                </AppText>
            </ListRow>
            <View style={styles.body}>
                <SourceStats dataGroup={dataGroup} />
                {problem && <SourceProblem problem={problem} />}
                <Row>
                    <Button
                        isCompact
                        isFlexible
                        label="Disconnect"
                        aria-label={`Disconnect ${title}`}
                        variant="neutral"
                        onPress={() => onDisconnect(dataGroup, title)}
                    />
                    <Button
                        isCompact
                        isFlexible
                        isLoading={isBusy}
                        disabled={!isOnline}
                        label="Sync now"
                        aria-label={`Sync ${title}`}
                        icon="sync-outline"
                        variant="secondary"
                        onPress={() => onSync(source)}
                    />
                </Row>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: spacing.xs },
    body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default LinkedSourceCard;
