import { listDistinctLogs } from '@matside/domain/logs';
import { formatNumber, sumBy } from '@matside/domain/numbers';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import useRecordRange from '../../src/hooks/useRecordRange';
import useRefresh from '../../src/hooks/useRefresh';
import { selectToday } from '../../src/store/environment';
import { badges, logs } from '../../src/store/training/collections';
import { selectLogBadges } from '../../src/store/training/logSelectors';
import { selectLogs } from '../../src/store/training/selectors';
import { formatCalendarDate, formatDay } from '../../src/utils/format';
import EmptyState from '../EmptyState';
import FailedWriteList from '../FailedWriteList';
import ListCard from '../ListCard';
import Notice from '../Notice';
import ScreenScrollView from '../ScreenScrollView';
import SectionHeader from '../SectionHeader';
import Skeleton from '../Skeleton';
import StatRow from '../StatRow';
import LogRow from './LogRow';
import MonthCalendar, { getMonthRange } from './MonthCalendar';

const LOG_WRITE_TYPES = ['createLog', 'updateLog', 'deleteLog'];

const MonthStats = ({ monthLogs }) => {
    const bestCount = useSelector(state => sumBy(monthLogs, log => selectLogBadges(state, log.id).length));
    const distinctLogs = listDistinctLogs(monthLogs);
    const minutes = sumBy(distinctLogs, log => log.durationSec) / 60;
    return (
        <StatRow
            stats={[
                { value: distinctLogs.length, label: distinctLogs.length === 1 ? 'Workout' : 'Workouts' },
                { value: formatNumber(minutes), unit: 'min', label: 'Trained' },
                { value: bestCount, label: bestCount === 1 ? 'New best' : 'New bests' },
            ]}
        />
    );
};

const HistoryTab = () => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const [month, setMonth] = useState(today.slice(0, 7));
    const [selectedDate, setSelectedDate] = useState(null);
    const logRange = useRecordRange(logs, getMonthRange(month));
    const badgeRange = useRecordRange(badges, getMonthRange(month));
    const reload = () => Promise.all([logRange.reload(), badgeRange.reload()]);
    const refresh = useRefresh(reload);
    const monthLogs = useSelector(selectLogs)
        .filter(log => log.date.startsWith(month))
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    const shownLogs = monthLogs.filter(log => !selectedDate || log.date === selectedDate);

    const handleMonthChange = newMonth => {
        setMonth(newMonth);
        setSelectedDate(null);
    };

    const emptyContentByStatus = {
        loading: <Skeleton />,
        loaded: (
            <EmptyState
                icon="calendar-outline"
                title={
                    selectedDate
                        ? 'No workout on this day'
                        : `No workouts in ${formatCalendarDate(month, 'MMMM')}`
                }
                message="Finished workouts show up here. Trained without your phone? You can still log it."
            />
        ),
    };

    return (
        <ScreenScrollView refresh={refresh}>
            <FailedWriteList types={LOG_WRITE_TYPES} />
            <MonthCalendar
                month={month}
                today={today}
                logs={monthLogs}
                selectedDate={selectedDate}
                onSelectDate={setSelectedDate}
                onChangeMonth={handleMonthChange}
            />
            {monthLogs.length > 0 && <MonthStats monthLogs={monthLogs} />}
            <SectionHeader
                title={selectedDate ? formatDay(selectedDate, today) : 'Your workouts'}
                action={{
                    label: 'Log a workout',
                    onPress: () => navigation.navigate('LogForm', { date: selectedDate ?? today }),
                }}
            />
            {logRange.status === 'unavailable' && (
                <Notice
                    tone="warning"
                    icon="cloud-offline-outline"
                    message="We couldn’t load this month, so only workouts on this phone are shown."
                    action={{ label: 'Try again', onPress: reload }}
                />
            )}
            {shownLogs.length > 0 ? (
                <ListCard>
                    {shownLogs.map(log => (
                        <LogRow key={log.id} log={log} />
                    ))}
                </ListCard>
            ) : (
                emptyContentByStatus[logRange.status]
            )}
        </ScreenScrollView>
    );
};

export default HistoryTab;
