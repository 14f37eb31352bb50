// Each function takes the scenario and a repeat index, stores a record and returns it.
import { randomUUID } from 'node:crypto';
import { addDays, MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { getScheduledItemId } from '@matside/domain/schedule';
import { starterLibrary } from '../../database/starterLibrary/index.js';
import { storeResetCode } from '../../src/models/accounts.js';
import { deliverMessage } from '../../src/services/chat.js';
import { issueInviteCode } from '../../src/services/coachInvites.js';
import { hashSecret } from '../../src/services/secrets.js';
import { openSession } from '../../src/services/sessions.js';
import { addCheckIn, addLogComment } from '../support/coaching.js';
import { uploadImage, uploadVideo } from '../support/media.js';
import { addHabit, addMeal, checkHabit } from '../support/nutrition.js';
import { addGoal, addMeasurement, buildPhoto } from '../support/progress.js';
import { getBody, listItems } from '../support/responses.js';
import { addPost, addPostComment } from '../support/social.js';
import { addExercise, addLog, addPlan, addCoachWorkout, assignPlan, startPlan } from '../support/training.js';

/** Every text of a scenario's records, so that a leak shows in a response. */
export const PRIVATE_TEXT = 'Confidential';

const DATA_GROUPS = ['activity', 'body', 'nutrition'];

const createRecord = (user, path, fields) => getBody(user.post(path, { id: randomUUID(), ...fields }));
const parseQuery = link => Object.fromEntries(new URLSearchParams(link.split('?')[1]));
const findThread = async client => (await listItems(client, '/threads'))[0];

const addBestLog = ({ owner, exercise }, index) =>
    addLog(owner, {
        title: PRIVATE_TEXT,
        sets: [{ exerciseId: exercise.id, reps: 10, weightKg: 20 + index }],
    });

const accountFixtures = {
    session: ({ server, owner }) => openSession(server.context, owner.id),
    resetCode: async ({ server, owner }) => {
        const code = 'ABC234';
        const expiresAt = new Date(Date.now() + MILLISECONDS_PER_DAY);
        await storeResetCode(server.pool, { email: owner.email, codeHash: hashSecret(code), expiresAt });
        return code;
    },
    inviteCode: ({ server }) => issueInviteCode(server.context),
    disconnection: ({ owner }) => getBody(owner.delete('/me/coach')),
    exportGrant: async ({ owner }) => parseQuery((await getBody(owner.post('/me/exports'))).path),
    imageKey: ({ server, owner }) => uploadImage(server, owner),
    otherImageKey: ({ server, otherClient }) => uploadImage(server, otherClient),
    imageGrant: async ({ owner, imageKey }) =>
        parseQuery((await getBody(owner.get(`/media/${imageKey}`))).url),
    videoKey: ({ server, ownCoach }) => uploadVideo(server, ownCoach),
};

const trainingFixtures = {
    exercise: ({ ownCoach, videoKey }) => addExercise(ownCoach, { name: PRIVATE_TEXT, videoKey }),
    workout: ({ ownCoach }) => addCoachWorkout(ownCoach, { title: PRIVATE_TEXT }),
    plan: ({ ownCoach, workout }) => addPlan(ownCoach, { title: PRIVATE_TEXT, workout }),
    otherExercise: ({ otherCoach }) => addExercise(otherCoach),
    otherWorkout: ({ otherCoach }) => addCoachWorkout(otherCoach),
    otherPlan: ({ otherCoach }) => addPlan(otherCoach),
    assignment: async ({ ownCoach, owner, plan }) =>
        assignPlan(ownCoach, owner, plan ?? (await addPlan(ownCoach, { title: PRIVATE_TEXT }))),
    enrollment: ({ ownCoach, owner, plan, today }) => startPlan(ownCoach, owner, plan, today),
    otherEnrollment: ({ ownCoach, otherClient, plan, today }) =>
        startPlan(ownCoach, otherClient, plan, today),
    pause: ({ owner, enrollment, today }) =>
        getBody(owner.post(`/enrollments/${enrollment.id}/pause`, { effectiveDate: today })),
    planItem: ({ enrollment }) => ({ id: getScheduledItemId(enrollment.id, 0) }),
    activity: ({ owner, ownCoach, today }) =>
        createRecord(ownCoach, '/scheduled-items', {
            userId: owner.id,
            title: PRIVATE_TEXT,
            date: today,
            durationMinutes: 30,
        }),
    log: ({ owner }) =>
        addLog(owner, {
            sets: [randomUUID(), starterLibrary.exercises[0].id].map(exerciseId => ({
                exerciseId,
                exerciseName: PRIVATE_TEXT,
                reps: 10,
            })),
        }),
    baselineLog: scenario => addBestLog(scenario, -1),
    bestLog: addBestLog,
};

const trackingFixtures = {
    meal: ({ owner, today }) => addMeal(owner, { name: PRIVATE_TEXT, date: today }),
    nutritionTarget: ({ owner }) => getBody(owner.put('/nutrition-target', { kcal: 2100 })),
    habit: ({ ownCoach, owner }) => addHabit(ownCoach, { userId: owner.id, title: PRIVATE_TEXT }),
    habitCheck: ({ owner, habit, today }, index) => checkHabit(owner, habit, addDays(today, -index)),
    goal: ({ owner }) => addGoal(owner),
    measurement: ({ owner, today }) => addMeasurement(owner, { date: today }),
    privatePhoto: ({ owner, imageKey }) => getBody(owner.post('/photos', buildPhoto({ mediaKey: imageKey }))),
    sharedPhoto: ({ owner, imageKey }) =>
        getBody(owner.post('/photos', buildPhoto({ mediaKey: imageKey, sharedWithCoach: true }))),
    dailyMetric: ({ owner, today }, index) =>
        getBody(
            owner.post('/daily-metrics', { date: addDays(today, -index), source: 'appleHealth', steps: 900 }),
        ),
    deviceLink: ({ owner }, index) =>
        getBody(owner.post('/device-links', { provider: 'appleHealth', dataGroup: DATA_GROUPS[index] })),
};

const coachingFixtures = {
    extraClient: ({ server, ownCoach }) => server.createClient({ coach: ownCoach }),
    clientNote: ({ ownCoach, owner }) =>
        getBody(ownCoach.put(`/clients/${owner.id}/note`, { text: PRIVATE_TEXT })),
    checkIn: ({ owner }) => addCheckIn(owner, { note: PRIVATE_TEXT }),
    coachComment: ({ ownCoach, log }) => addLogComment(ownCoach, log, PRIVATE_TEXT),
    ownerComment: ({ owner, log }) => addLogComment(owner, log, PRIVATE_TEXT),
};

const socialFixtures = {
    thread: ({ owner }) => findThread(owner),
    otherThread: ({ otherClient }) => findThread(otherClient),
    message: ({ server, owner, thread, imageKey }) =>
        deliverMessage(server.context, owner, {
            threadId: thread.id,
            clientId: randomUUID(),
            text: PRIVATE_TEXT,
            imageKey,
        }),
    community: ({ ownCoach, owner }) =>
        createRecord(ownCoach, '/communities', { name: PRIVATE_TEXT, memberIds: [owner.id] }),
    openCommunity: ({ ownCoach }) =>
        createRecord(ownCoach, '/communities', { name: PRIVATE_TEXT, isOpen: true }),
    sharedCommunity: ({ ownCoach, owner, otherClient }) =>
        createRecord(ownCoach, '/communities', { name: 'Shared', memberIds: [owner.id, otherClient.id] }),
    otherCommunity: ({ otherCoach }) => createRecord(otherCoach, '/communities', { name: 'Other' }),
    post: ({ owner, community, imageKey }) => addPost(owner, community, { text: PRIVATE_TEXT, imageKey }),
    sharedPost: ({ owner, sharedCommunity }) => addPost(owner, sharedCommunity, { text: PRIVATE_TEXT }),
    like: ({ owner, post }) => getBody(owner.put(`/posts/${post.id}/like`)),
    postComment: ({ owner, post }) => addPostComment(owner, post, { text: PRIVATE_TEXT }),
    reportedPost: async ({ owner, ownCoach, community }) => {
        const post = await addPost(ownCoach, community, { text: PRIVATE_TEXT });
        await getBody(owner.post(`/posts/${post.id}/reports`));
        return post;
    },
    blockedMember: async ({ server, owner, ownCoach }) => {
        const member = await server.createClient({ coach: ownCoach, displayName: PRIVATE_TEXT });
        await createRecord(ownCoach, '/communities', { name: 'Pair', memberIds: [owner.id, member.id] });
        await getBody(owner.put(`/blocked-members/${member.id}`));
        return member;
    },
};

export const FIXTURES = {
    ...accountFixtures,
    ...trainingFixtures,
    ...trackingFixtures,
    ...coachingFixtures,
    ...socialFixtures,
};
