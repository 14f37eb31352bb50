import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { useServices } from '../../src/services/context';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { formatSyncTime, PROVIDER_NAMES } from '../../src/utils/healthFormat';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Row from '../Row';
import { DATA_GROUP_DETAILS } from './dataGroups';
import SourceProblem from './SourceProblem';

const STATUS_LABELS = { expired: 'Expired', linkedElsewhere: 'Not syncing on this phone' };

/** A source that is available, or whose link needs reconnecting. */
const UnlinkedSourceRow = ({ source, isBusy, problem, onConnect, onDisconnect }) => {
    const { dataGroup, status, lastSyncAt } = source;
    const { title, contents, icon, tone } = DATA_GROUP_DETAILS[dataGroup];
    const { provider } = useServices().healthSource;
    const isNarrow = useIsNarrow();
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const isAvailable = status === 'available';
    const isInline = isAvailable && !isNarrow;
    const connectLabel = isAvailable ? 'Connect' : 'Reconnect';
    const lastSync = lastSyncAt && `last sync ${formatSyncTime(lastSyncAt, today, timezone)}`;

    const connectButton = (
        <Button
            isCompact
            isFlexible={!isInline}
            isLoading={isBusy}
            label={connectLabel}
            aria-label={`${connectLabel} ${title}`}
            variant={isAvailable ? 'secondary' : 'primary'}
            onPress={() => onConnect(dataGroup)}
        />
    );

    return (
        <View style={styles.source}>
            <ListRow
                title={title}
                subtitle={isAvailable ? contents : joinDetails(STATUS_LABELS[status], lastSync)}
                subtitleColor={isAvailable ? undefined : 'warning'}
                leading={<IconTile icon={icon} tone={isAvailable ? tone : 'warning'} />}
                action={isInline && connectButton}
            >
                <AppText variant="small" color="onSurfaceMuted">
                    From {PROVIDER_NAMES[provider]}
                </AppText>
            </ListRow>
            {problem && (
                <View style={styles.footer}>
                    <SourceProblem problem={problem} />
                </View>
            )}
            {!isInline && (
                <Row style={styles.footer}>
                    {!isAvailable && (
                        <Button
                            isCompact
                            isFlexible
                            label="Disconnect"
                            aria-label={`Disconnect ${title}`}
                            variant="neutral"
                            onPress={() => onDisconnect(dataGroup, title)}
                        />
                    )}
                    {connectButton}
                </Row>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    source: { paddingVertical: spacing.xs },
    footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default UnlinkedSourceRow;
