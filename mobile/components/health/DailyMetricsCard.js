import { addDays, listDates } from '@matside/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useClientToday from '../../src/hooks/useClientToday';
import { selectToday } from '../../src/store/environment';
import { useListClientMetricsQuery } from '../../src/store/health/queries';
import { selectDailyMetrics } from '../../src/store/health/selectors';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import QueryContent from '../QueryContent';
import SectionHeader from '../SectionHeader';
import Skeleton from '../Skeleton';
import WeekMetrics from './WeekMetrics';

const DAY_COUNT = 7;

const listWeekDates = today => listDates(addDays(today, 1 - DAY_COUNT), DAY_COUNT);

const NoMetrics = rowProps => (
    <ListCard>
        <ListRow title="No steps or sleep yet" leading={<IconTile icon="watch-outline" />} {...rowProps} />
    </ListCard>
);

const OwnMetrics = () => {
    const navigation = useNavigation();
    const dates = listWeekDates(useSelector(selectToday));
    const metrics = useSelector(selectDailyMetrics).filter(metric => dates.includes(metric.date));
    return metrics.length > 0 ? (
        <WeekMetrics metrics={metrics} dates={dates} />
    ) : (
        <NoMetrics
            subtitle="Connect your watch or phone in Devices"
            onPress={() => navigation.navigate('Devices')}
        />
    );
};

const ClientMetrics = ({ client }) => {
    const today = useClientToday(client);
    const dates = listWeekDates(today);
    const query = useListClientMetricsQuery({ userId: client.id, from: dates[0], to: today });
    return (
        <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
            {metrics =>
                metrics.length > 0 ? (
                    <WeekMetrics metrics={metrics} dates={dates} />
                ) : (
                    <NoMetrics subtitle={`They appear when ${client.displayName} syncs a watch or phone`} />
                )
            }
        </QueryContent>
    );
};

/** The last 7 days of imported steps and sleep: those of `client`, or without one the user's own. */
const DailyMetricsCard = ({ client }) => (
    <>
        <SectionHeader title="Steps and sleep" aside="Last 7 days" />
        {client ? <ClientMetrics client={client} /> : <OwnMetrics />}
    </>
);

export default DailyMetricsCard;
