import { toLocalDate } from '@matside/domain/timezones';
import { formatQuantity } from '@matside/domain/units';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import QueryList from '../../components/coaching/QueryList';
import ExerciseThumbnail from '../../components/library/ExerciseThumbnail';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { selectUnits } from '../../src/store/account/selectors';
import { useClientBestsQuery } from '../../src/store/coaching/clientQueries';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { formatShortDate, joinDetails } from '../../src/utils/format';
import { formatBestValue } from '../../src/utils/trainingFormat';

const METRIC_LABELS = { maxWeight: 'Heaviest', maxReps: 'Most reps', maxSeconds: 'Longest' };

const describeMetric = ({ metric, weightKg }, units) =>
    metric !== 'maxWeight' && weightKg
        ? `${METRIC_LABELS[metric]} at ${formatQuantity(weightKg, 'mass', units)}`
        : METRIC_LABELS[metric];

const ClientBestsScreen = ({ navigation, route }) => {
    const { clientId, clientName } = route.params;
    const query = useClientBestsQuery(clientId);
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);

    const renderBest = best => (
        <ListRow
            title={best.exerciseName}
            subtitle={joinDetails(
                describeMetric(best, units),
                formatShortDate(toLocalDate(best.achievedAt, timezone), today),
            )}
            leading={<ExerciseThumbnail exerciseId={best.exerciseId} />}
            trailing={<AppText variant="heading">{formatBestValue(best, units)}</AppText>}
            hasChevron={false}
            onPress={() => navigation.push('ClientLog', { logId: best.logId, clientName })}
        />
    );

    return (
        <Screen>
            <ClientScreenHeader title="Personal bests" clientName={clientName} />
            <QueryList
                query={query}
                keyExtractor={best => `${best.exerciseId}:${best.metric}`}
                emptyState={{
                    icon: 'trophy-outline',
                    tone: 'warning',
                    title: 'No bests yet',
                    message: 'The first logged workout sets the marks to beat.',
                }}
                renderRow={renderBest}
            />
        </Screen>
    );
};

export default ClientBestsScreen;
