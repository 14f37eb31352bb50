import { useNavigation } from '@react-navigation/native';
import { setDayWorkout, toPlanDay } from '@matside/domain/planEditing';
import { getDayIndex, getWeekNumber } from '@matside/domain/schedule';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../src/utils/format';
import ChipSelector from '../ChipSelector';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import PlanGrid, { formatPlanDay } from './PlanGrid';
import TitleField from './TitleField';
import usePickerResult from './usePickerResult';
import usePlanMarks from './usePlanMarks';
import WeekCountField from './WeekCountField';
import WeekMenu from './WeekMenu';
import WorkoutPalette from './WorkoutPalette';

const NONE = [];
const MAX_PAGE_WORKOUT_COUNT = 6;
const MIN_TALL_WINDOW_HEIGHT = 760;

const listRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Splits the weeks into pages, which keeps the palette in view and the cost of an edit constant. */
const listPages = (weekCount, pageSize) =>
    listRange(0, Math.ceil(weekCount / pageSize) - 1).map(index =>
        listRange(index * pageSize + 1, Math.min(weekCount, (index + 1) * pageSize)),
    );

const formatPage = weeks => (weeks.length === 1 ? `Week ${weeks[0]}` : `Weeks ${weeks[0]}–${weeks.at(-1)}`);

const findOpenDayIndex = (lockedDayIndexes, firstDayIndex) => {
    let dayIndex = firstDayIndex;
    while (lockedDayIndexes.includes(dayIndex)) {
        dayIndex++;
    }
    return dayIndex;
};

/** The workouts of the page, or only those of `week` when the page has too many to offer. */
const collectNearbyWorkoutIds = (pageDays, week) => {
    const collectIds = days => new Set(days.map(day => day.workoutId));
    const pageIds = collectIds(pageDays);
    return pageIds.size <= MAX_PAGE_WORKOUT_COUNT
        ? pageIds
        : collectIds(pageDays.filter(day => day.week === week));
};

/** The title, length and days of a plan form. `lockedDayIndexes` cannot be changed. */
const PlanScheduleEditor = ({ form, lockedDayIndexes = NONE, foreignWorkouts = NONE }) => {
    const navigation = useNavigation();
    const { weeks, days } = form.values;
    const { marks, offeredIds, offerWorkout } = usePlanMarks(days, foreignWorkouts);
    const firstOpenDayIndex = findOpenDayIndex(lockedDayIndexes, 0);
    const [chosenDayIndex, setChosenDayIndex] = useState(firstOpenDayIndex);
    const [isWeekMenuOpen, setIsWeekMenuOpen] = useState(false);

    const selectedDayIndex = Math.min(chosenDayIndex, weeks * 7 - 1);
    const selectedDay = toPlanDay(selectedDayIndex);
    const pages = listPages(weeks, useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 6 : 4);
    const page = pages.find(pageWeeks => pageWeeks.includes(selectedDay.week));
    const pageDays = days.filter(day => page.includes(day.week));
    const getWorkoutId = dayIndex => pageDays.find(day => getDayIndex(day) === dayIndex)?.workoutId;

    const changeWorkout = workoutId => {
        offerWorkout(getWorkoutId(selectedDayIndex));
        offerWorkout(workoutId);
        form.setValue('days', setDayWorkout(days, selectedDayIndex, workoutId));
    };

    usePickerResult(workout => changeWorkout(workout.id));

    const openPage = firstWeek => {
        const firstDayIndex = getDayIndex({ week: firstWeek, day: 1 });
        const openDayIndex = findOpenDayIndex(lockedDayIndexes, firstDayIndex);
        const isOnPage = getWeekNumber(openDayIndex) < firstWeek + pages[0].length;
        setChosenDayIndex(isOnPage ? openDayIndex : firstDayIndex);
    };

    const nearbyIds = collectNearbyWorkoutIds(pageDays, selectedDay.week);
    const offeredMarks = marks.filter(({ id }) => offeredIds.includes(id) || nearbyIds.has(id));
    const isSelectionLocked = lockedDayIndexes.includes(selectedDayIndex);

    const browseWorkouts = useCallback(
        dayIndex => {
            setChosenDayIndex(dayIndex);
            navigation.push('WorkoutPicker', { title: formatPlanDay(toPlanDay(dayIndex)) });
        },
        [navigation],
    );

    return (
        <>
            <Row gap={0}>
                <TitleField
                    label="Plan title"
                    placeholder="Name this plan"
                    summary={formatCount(days.filter(day => day.week <= weeks).length, 'workout')}
                    style={styles.title}
                    {...form.getFieldProps('title')}
                />
                <WeekCountField min={getWeekNumber(firstOpenDayIndex)} {...form.getFieldProps('weeks')} />
            </Row>
            {pages.length > 1 && (
                <ChipSelector
                    label="Weeks"
                    options={pages.map(pageWeeks => ({ value: pageWeeks[0], label: formatPage(pageWeeks) }))}
                    value={page[0]}
                    onChange={openPage}
                />
            )}
            <PlanGrid
                weeks={page}
                selectedDayIndex={isSelectionLocked ? null : selectedDayIndex}
                lockedDayIndexes={lockedDayIndexes}
                getMark={dayIndex => marks.find(mark => mark.id === getWorkoutId(dayIndex))}
                onSelect={marks.length > 0 ? setChosenDayIndex : browseWorkouts}
            />
            {!isSelectionLocked && (
                <>
                    <SectionHeader
                        title={formatPlanDay(selectedDay)}
                        action={{ label: 'Copy week', onPress: () => setIsWeekMenuOpen(true) }}
                    />
                    <WorkoutPalette
                        marks={offeredMarks}
                        workoutId={getWorkoutId(selectedDayIndex)}
                        onChange={changeWorkout}
                        onBrowse={() => browseWorkouts(selectedDayIndex)}
                    />
                </>
            )}
            {isWeekMenuOpen && (
                <WeekMenu
                    form={form}
                    week={selectedDay.week}
                    lockedDayIndexes={lockedDayIndexes}
                    onClose={() => setIsWeekMenuOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    title: { flex: 1 },
});

export default PlanScheduleEditor;
