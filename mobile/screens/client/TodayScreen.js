import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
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
import CatchUpCard from '../../components/schedule/CatchUpCard';
import DayAgenda from '../../components/schedule/DayAgenda';
import WeekSelector from '../../components/schedule/WeekSelector';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import SnapshotContent from '../../components/SnapshotContent';
import TopBar from '../../components/TopBar';
import useRefresh from '../../src/hooks/useRefresh';
import { selectToday } from '../../src/store/environment';
import { formatDay } from '../../src/utils/format';

const TodayScreen = ({ navigation }) => {
    const today = useSelector(selectToday);
    // A selection lasts until midnight; the screen then moves to the new date.
    const [selection, setSelection] = useState(null);
    const date = selection?.today === today ? selection.date : today;
    const selectDate = useCallback(newDate => setSelection({ date: newDate, today }), [today]);

    useEffect(() => navigation.addListener('tabPress', () => setSelection(null)), [navigation]);

    return (
        <Screen>
            <TopBar title={formatDay(date, today)} />
            <ScreenScrollView refresh={useRefresh()}>
                <OfflineBanner />
                <WeekSelector value={date} onChange={selectDate} />
                <SnapshotContent>
                    {date !== today && (
                        <SectionHeader
                            title={date < today ? 'Looking back' : 'Coming up'}
                            action={{ label: 'Back to today', onPress: () => setSelection(null) }}
                        />
                    )}
                    <ResumeWorkoutCard />
                    {date === today && <CatchUpCard />}
                    <DayAgenda date={date} />
                    <FailedWriteList />
                    <ReminderPermissionBanner />
                    {date <= today && <DailyTotalsCard date={date} />}
                    {date <= today && <TodayHabits date={date} />}
                    {date === today && <CheckInPrompt />}
                    <Row style={styles.actions}>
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
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    actions: { alignItems: 'stretch' },
});

export default TodayScreen;
