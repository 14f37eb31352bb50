import { selectBrowsablePlanSummaries } from '../../src/store/library/selectors';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const buildPlan = (title, fields) => ({
    id: title,
    title,
    level: 'beginner',
    weeks: 4,
    days: [],
    ownerCoachId: null,
    isBuiltIn: false,
    isPublished: true,
    ...fields,
});

const listBrowsableTitles = async plans => {
    const user = buildUser({ coachId: 'theo' });
    const store = await launchStore(await createSignedInServices(api, { user, collections: { plans } }));
    return selectBrowsablePlanSummaries(store.getState()).map(({ plan }) => plan.title);
};

test('the coach’s plans come before the built-in ones, which go from easy to hard', async () => {
    const titles = await listBrowsableTitles([
        buildPlan('Hard', { isBuiltIn: true, level: 'advanced' }),
        buildPlan('Mild', { isBuiltIn: true }),
        buildPlan('Theo’s', { ownerCoachId: 'theo', level: 'advanced' }),
    ]);

    expect(titles).toEqual(['Theo’s', 'Mild', 'Hard']);
});

test.each([
    ['an archived plan', { isBuiltIn: true, isArchived: true }],
    ['an unpublished plan', { ownerCoachId: 'theo', isPublished: false }],
    ['a former coach’s plan', { ownerCoachId: 'former' }],
])('%s cannot be browsed', async (_description, fields) => {
    expect(await listBrowsableTitles([buildPlan('Hidden', fields)])).toEqual([]);
});
