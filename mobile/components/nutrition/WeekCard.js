import { addDays, countDaysBetween, listDates } from '@matside/domain/dates';
import { summarizeDays } from '@matside/domain/nutrition';
import { memo, useState } from 'react';
import { formatCount, formatDateRange } from '../../src/utils/format';
import { formatKcal, formatProtein } from '../../src/utils/nutritionFormat';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import WeekBars from './WeekBars';

const DAY_COUNT = 7;

const NUTRIENTS = [
    { value: 'kcal', label: 'Calories', tone: 'primary', formatAmount: formatKcal },
    { value: 'proteinG', label: 'Protein', tone: 'accent', formatAmount: formatProtein },
];

/** Weeks count back from `today`, so that the chart stays still while the user steps through its days. */
export const getWeekRange = (date, today) => {
    const to = addDays(today, -DAY_COUNT * Math.floor(countDaysBetween(date, today) / DAY_COUNT));
    return { from: addDays(to, 1 - DAY_COUNT), to };
};

/** The calories or protein of each day of a week. A week without meals has no card. */
const WeekCard = ({ meals, date, today, target, onDateChange }) => {
    const [field, setField] = useState('kcal');
    const { tone, formatAmount } = NUTRIENTS.find(nutrient => nutrient.value === field);
    const { from, to } = getWeekRange(date, today);
    const { days, loggedDayCount, average } = summarizeDays(meals, listDates(from, DAY_COUNT), today);
    if (loggedDayCount === 0) {
        return null;
    }
    return (
        <Card>
            <Row isSpread isWrapping gap={0}>
                <AppText role="heading" variant="heading">
                    {to === today ? 'Last 7 days' : formatDateRange(from, to)}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">
                    {formatCount(loggedDayCount, 'day')} logged
                </AppText>
            </Row>
            <SegmentedControl options={NUTRIENTS} value={field} onChange={setField} />
            <WeekBars
                bars={days.map(day => ({ date: day.date, amount: day[field] }))}
                target={target[field]}
                tone={tone}
                selectedDate={date}
                formatAmount={formatAmount}
                onSelect={onDateChange}
            />
            <AppText variant="small" color="onSurfaceVariant">
                {average
                    ? `A full day averaged ${formatAmount(average[field])}.`
                    : 'An average shows after a full day of meals.'}
                {Boolean(target[field]) && ` The line is the target of ${formatAmount(target[field])}.`}
            </AppText>
        </Card>
    );
};

export default memo(WeekCard);
