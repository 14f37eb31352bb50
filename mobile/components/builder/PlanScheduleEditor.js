import { useNavigation } from '@react-navigation/native';
import { setDayWorkout, toPlanDay } from '@matside/domain/planEditing';
import { getDayIndex, getWeekNumber } from '@matside/domain/schedule';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import BottomSheet from '../BottomSheet';
import ChipSelector from '../ChipSelector';
import SectionHeader from '../SectionHeader';
import PlanGrid, { formatPlanDay } from './PlanGrid';
import PlanHeading from './PlanHeading';
import { collectNearbyWorkoutIds, findOpenDayIndex, formatPage, listPages } from './planPages';
import usePickerResult from './usePickerResult';
import usePlanMarks from './usePlanMarks';
import WeekMenu from './WeekMenu';
import WorkoutPalette from './WorkoutPalette';

const NONE = [];
const MIN_TALL_WINDOW_HEIGHT = 760;

// In a shorter window the palette is out of view, so a tapped day opens it in a sheet.
const MIN_HEIGHT_FOR_VISIBLE_PALETTE = 660;

const openWorkoutPicker = (navigation, dayIndex) =>
    navigation.push('WorkoutPicker', { title: formatPlanDay(toPlanDay(dayIndex)) });

/** The title, length and days of a plan form. `lockedDayIndexes` cannot be changed. */
const PlanScheduleEditor = ({ form, lockedDayIndexes = NONE, foreignWorkouts = NONE }) => {
    const navigation = useNavigation();
    const { height, fontScale } = useWindowDimensions();
    const { weeks, days } = form.values;
    const { marks, offeredIds, offerWorkout } = usePlanMarks(days, foreignWorkouts);
    const firstOpenDayIndex = findOpenDayIndex(lockedDayIndexes, 0);
    const [chosenDayIndex, setChosenDayIndex] = useState(firstOpenDayIndex);
    const [sheetName, setSheetName] = useState(null);

    const selectedDayIndex = Math.min(chosenDayIndex, weeks * 7 - 1);
    const selectedDay = toPlanDay(selectedDayIndex);
    const pages = listPages(weeks, height >= MIN_TALL_WINDOW_HEIGHT ? 6 : 4);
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

    const hasMarks = marks.length > 0;
    const isPaletteVisible = height / fontScale >= MIN_HEIGHT_FOR_VISIBLE_PALETTE;
    const closeSheet = () => setSheetName(null);

    // Keeps its identity, so that the memoized cells do not render on each edit.
    const selectDay = useCallback(
        dayIndex => {
            setChosenDayIndex(dayIndex);
            if (!hasMarks) {
                openWorkoutPicker(navigation, dayIndex);
            } else if (!isPaletteVisible) {
                setSheetName('day');
            }
        },
        [hasMarks, isPaletteVisible, navigation],
    );

    const palette = (
        <WorkoutPalette
            marks={offeredMarks}
            workoutId={getWorkoutId(selectedDayIndex)}
            onChange={workoutId => {
                closeSheet();
                changeWorkout(workoutId);
            }}
            onBrowse={() => {
                closeSheet();
                openWorkoutPicker(navigation, selectedDayIndex);
            }}
        />
    );

    return (
        <>
            <PlanHeading form={form} minWeekCount={getWeekNumber(firstOpenDayIndex)} />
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
                onSelect={selectDay}
            />
            {!isSelectionLocked && (
                <>
                    <SectionHeader
                        title={formatPlanDay(selectedDay)}
                        action={{ label: 'Copy week', onPress: () => setSheetName('week') }}
                    />
                    {palette}
                </>
            )}
            {sheetName === 'day' && (
                <BottomSheet title={formatPlanDay(selectedDay)} onClose={closeSheet}>
                    {palette}
                </BottomSheet>
            )}
            {sheetName === 'week' && (
                <WeekMenu
                    form={form}
                    week={selectedDay.week}
                    lockedDayIndexes={lockedDayIndexes}
                    onClose={closeSheet}
                />
            )}
        </>
    );
};

export default PlanScheduleEditor;
