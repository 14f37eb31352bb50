import { addDays, getWeekStart } from '@matside/domain/dates';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CheckInPrompt from '../../components/checkIns/CheckInPrompt';
import FailedWriteList from '../../components/FailedWriteList';
import TodayHabits from '../../components/habits/TodayHabits';
import DailyTotalsCard from '../../components/nutrition/DailyTotalsCard';
import OfflineBanner from '../../components/OfflineBanner';
import ResumeWorkoutCard from '../../components/player/ResumeWorkoutCard';
import ReminderPermissionBanner from '../../components/reminders/ReminderPermissionBanner';
import Row from '../../components/Row';
import DayAgenda from '../../components/schedule/DayAgenda';
import WeekSelector from '../../components/schedule/WeekSelector';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SnapshotContent from '../../components/SnapshotContent';
import TopBar from '../../components/TopBar';
import useRecordRange from '../../src/hooks/useRecordRange';
import useRefresh from '../../src/hooks/useRefresh';
import { selectToday } from '../../src/store/environment';
import { logs, scheduledItems } from '../../src/store/training/collections';
import { formatDay } from '../../src/utils/format';

/** Loads an earlier week, which the snapshot does not cover. */
const usePastWeek = (date, today) => {
    const from = getWeekStart(date);
    const range = { from, to: addDays(from, 6), isSkipped: from >= getWeekStart(today) };
    useRecordRange(scheduledItems, range);
    useRecordRange(logs, range);
};

const TodayScreen = ({ navigation }) => {
    const today = useSelector(selectToday);
    // A selection lasts until midnight; the screen then moves to the new date.
    const [selection, setSelection] = useState(null);
    const date = selection?.today === today ? selection.date : today;
    usePastWeek(date, today);

    return (
        <Screen>
            <TopBar title={formatDay(date, today)} />
            <ScreenScrollView refresh={useRefresh()}>
                <OfflineBanner />
                <WeekSelector
                    value={date}
                    onChange={selectedDate => setSelection({ date: selectedDate, today })}
                />
                <SnapshotContent>
                    <ResumeWorkoutCard />
                    <DayAgenda date={date} />
                    <FailedWriteList />
                    <ReminderPermissionBanner />
                    {date <= today && <DailyTotalsCard date={date} />}
                    {date <= today && <TodayHabits date={date} />}
                    {date === today && <CheckInPrompt />}
                    <Row>
                        {date >= today && (
                            <Button
                                label="Add activity"
                                icon="add"
                                variant="secondary"
                                isCompact
                                isFlexible
                                onPress={() => navigation.navigate('ActivityForm', { date })}
                            />
                        )}
                        {date <= today && (
                            <Button
                                label="Log workout"
                                icon="create-outline"
                                variant="secondary"
                                isCompact
                                isFlexible
                                onPress={() => navigation.navigate('LogForm', { date })}
                            />
                        )}
                    </Row>
                    {date !== today && (
                        <Button
                            label="Back to today"
                            variant="text"
                            isCompact
                            onPress={() => setSelection(null)}
                        />
                    )}
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

export default TodayScreen;
