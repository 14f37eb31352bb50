import { randomUUID } from 'node:crypto';
import { addDays } from '@matside/domain/dates';
import { toTimestamp } from '@matside/domain/timezones';
import { habitTable } from '../../../src/models/habits.js';
import { mealTable } from '../../../src/models/meals.js';
import { saveNutritionTarget } from '../../../src/models/nutritionTargets.js';
import { recordHabitCheck } from '../../../src/services/habits.js';

const MEAL_DAY_COUNT = 21;

const defineFood = (name, portion, [kcal, proteinG, carbsG, fatG]) => ({
    name,
    portion,
    kcal,
    proteinG,
    carbsG,
    fatG,
});

const YOGURT = defineFood('Greek yogurt with berries', '250 g', [252, 24, 30, 4]);
const TOAST = defineFood('Almond butter toast', '1 slice', [294, 9, 24, 18]);

// Each day takes the next entry of each list, counting back from today.
const MENUS = {
    breakfast: {
        time: '07:40',
        choices: [
            [YOGURT, TOAST],
            [defineFood('Cheese omelette', '2 eggs', [296, 19, 2, 23]), TOAST],
            [defineFood('Oatmeal with banana', '1 bowl', [342, 12, 62, 6]), YOGURT],
        ],
    },
    lunch: {
        time: '12:45',
        choices: [
            [defineFood('Chicken rice bowl', '1 bowl', [508, 42, 58, 12])],
            [
                defineFood('Lentil soup', '1 bowl', [310, 18, 45, 6]),
                defineFood('Rye bread', '2 slices', [166, 5, 31, 2]),
            ],
            [defineFood('Tuna wrap', '1 wrap', [455, 33, 44, 15])],
            [defineFood('Halloumi salad', '1 plate', [590, 26, 30, 40])],
        ],
    },
    snack: {
        time: '15:30',
        choices: [
            [defineFood('Banana', '1 medium', [112, 1, 27, 0])],
            [defineFood('Cottage cheese', '200 g', [162, 21, 9, 5])],
            [defineFood('Almonds', '1 handful', [164, 6, 6, 14])],
        ],
    },
    dinner: {
        time: '19:15',
        choices: [
            [defineFood('Spaghetti bolognese', '1 plate', [720, 38, 86, 22])],
            [defineFood('Baked cod with greens', '1 plate', [400, 40, 33, 12])],
            [defineFood('Salmon and potatoes', '1 plate', [680, 41, 52, 32])],
            [defineFood('Tofu stir-fry', '1 bowl', [610, 30, 72, 21])],
            [defineFood('Margherita pizza', '3 slices', [855, 36, 107, 31])],
        ],
    },
};

// A history has one character a day and ends today: "x" is met, a digit is that count, and "." is nothing.
const WALK = { title: 'Morning walk', history: 'x'.repeat(34) };
const WATER = { title: 'Drink 2 L of water', isAssigned: true, history: '..xx.xxx..xx.xx.xxxxxxxxxxxx' };
const STRETCH = { title: 'Stretch for 10 minutes', isAssigned: true, reminderTime: '20:00' };
const VEGETABLES = { title: 'Eat fruit or vegetables', isAssigned: true, target: 5 };

const CLIENTS = {
    nora: {
        target: { kcal: 2000, proteinG: 120 },
        habits: [WALK, WATER, { ...STRETCH, history: '...xx..xx.xxx...xxx..xxxxxx.' }],
    },
    priya: {
        target: { kcal: 1900, proteinG: 110 },
        menuOffset: 2,
        habits: [
            { ...VEGETABLES, history: 'xx3xxxx4.xxxxxxxxx3' },
            { ...STRETCH, history: 'x.xxx.xxxx' },
        ],
    },
    suki: { habits: [{ ...WATER, history: 'xx..xxx.xxx.' }] },
    oskar: {
        target: { kcal: 2500, proteinG: 160 },
        menuOffset: 7,
        habits: [{ ...STRETCH, history: 'xxxx.xxxxxxxx..xx.' }],
    },
    milo: { habits: [{ ...WALK, history: 'xxx.xxxx.x......' }] },
};

const getPastTimestamp = ({ clock }, user, date, time) =>
    new Date(Math.min(clock.now(), toTimestamp({ date, time }, user.timezone)));

/** Today's dinner is left out, so that there is something to log. */
const addMeals = async (context, user, today, menuOffset) => {
    for (let daysAgo = 0; daysAgo < MEAL_DAY_COUNT; daysAgo++) {
        const date = addDays(today, -daysAgo);
        const menus = Object.entries(MENUS).filter(([mealType]) => daysAgo > 0 || mealType !== 'dinner');
        for (const [mealType, { time, choices }] of menus) {
            const createdAt = getPastTimestamp(context, user, date, time);
            for (const food of choices[(daysAgo + menuOffset) % choices.length]) {
                await mealTable.insert(context.pool, {
                    id: randomUUID(),
                    userId: user.id,
                    date,
                    mealType,
                    createdAt,
                    ...food,
                });
            }
        }
    }
};

const addHabit = async (context, user, today, { history, isAssigned, ...fields }) => {
    const startDate = addDays(today, 1 - history.length);
    const habit = await habitTable.insert(context.pool, {
        ...fields,
        id: randomUUID(),
        userId: user.id,
        assignedBy: isAssigned ? user.coachId : null,
    });
    for (const [index, symbol] of [...history].entries()) {
        if (symbol !== '.') {
            const date = addDays(startDate, index);
            const count = symbol === 'x' ? habit.target : Number(symbol);
            const updatedAt = getPastTimestamp(context, user, date, '08:30');
            await recordHabitCheck(context, user, { habitId: habit.id, date, count, updatedAt });
        }
    }
};

export const addDemoData = async (context, { users, today }) => {
    for (const [name, { target, menuOffset = 0, habits }] of Object.entries(CLIENTS)) {
        const user = users[name];
        if (target) {
            await saveNutritionTarget(context.pool, { userId: user.id, ...target });
            await addMeals(context, user, today, menuOffset);
        }
        for (const habit of habits) {
            await addHabit(context, user, today, habit);
        }
    }
};
