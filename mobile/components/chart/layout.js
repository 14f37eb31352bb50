import { listAxisTicks } from '@matside/domain/charts';
import { addDays, countDaysBetween } from '@matside/domain/dates';
import { formatCalendarDate } from '../../src/utils/format';

const PADDING = { top: 12, right: 40, bottom: 28, left: 6 };
const MIN_DATE_LABEL_WIDTH = 66;
const MAX_DATE_LABEL_COUNT = 4;
const MAX_DAY_COUNT_WITH_DAYS = 300;

const listDateLabels = (firstDate, dayCount, plotWidth) => {
    const count = Math.min(MAX_DATE_LABEL_COUNT, Math.floor(plotWidth / MIN_DATE_LABEL_WIDTH), dayCount + 1);
    const pattern = dayCount > MAX_DAY_COUNT_WITH_DAYS ? 'MMM YYYY' : 'D MMM';
    return Array.from({ length: count }, (_, index) => {
        const date = addDays(firstDate, Math.round((dayCount * index) / Math.max(count - 1, 1)));
        return { date, text: formatCalendarDate(date, pattern) };
    });
};

/** Returns the scales and labels of a chart of ordered `points`. A single date is drawn in the centre. */
export const computeLayout = ({ points, goalValue, width, height }) => {
    const firstDate = points[0].date;
    const dayCount = countDaysBetween(firstDate, points.at(-1).date);
    const values = points.map(point => point.value);
    const ticks = listAxisTicks(goalValue === undefined ? values : [...values, goalValue]);
    const domain = { x: dayCount === 0 ? [-1, 1] : [0, dayCount], y: [ticks[0], ticks.at(-1)] };
    const plotWidth = width - PADDING.left - PADDING.right;
    const plotHeight = height - PADDING.top - PADDING.bottom;
    const toFraction = (value, [min, max]) => (value - min) / (max - min);
    const getDayIndex = date => countDaysBetween(firstDate, date);

    return {
        width,
        height,
        padding: PADDING,
        domain,
        ticks,
        dateLabels: listDateLabels(firstDate, dayCount, plotWidth),
        getDayIndex,
        getX: date => PADDING.left + plotWidth * toFraction(getDayIndex(date), domain.x),
        getY: value => PADDING.top + plotHeight * (1 - toFraction(value, domain.y)),
    };
};
