import { randomUUID } from 'node:crypto';
import { buildCheckIn } from '../../support/coaching.js';
import { NOBODY, OWN_COACH, OWNER, OWNER_AND_COACH, SIGNED_IN } from '../callers.js';
import { buildCreateCases, buildReadCases, buildRecordCase, buildSelfCase } from '../caseBuilders.js';

const buildClientCase = fields => ({ allowed: OWN_COACH, pathId: 'owner', ...fields });
const buildCoachListCase = fixtures => ({ allowed: OWN_COACH, isolated: SIGNED_IN, fixtures });

const buildAssignmentCase = (allowed, planName) => ({
    allowed,
    fixtures: [planName],
    body: scenario => ({ planId: scenario[planName].id, clientIds: [scenario.owner.id] }),
});

export const cases = {
    listClients: buildCoachListCase(['extraClient']),
    getClient: buildClientCase({ fixtures: ['clientNote', 'log', 'meal', 'habit'] }),
    disconnectClient: buildClientCase({ isolated: SIGNED_IN, isSingleUse: true }),
    updateClientNote: buildClientCase({ fixtures: ['clientNote'], body: () => ({ text: 'Knee is better' }) }),
    listClientLogs: buildClientCase({ fixtures: ['log'] }),
    createPlanAssignments: [
        buildAssignmentCase(OWN_COACH, 'plan'),
        { name: 'with the plan of another coach', ...buildAssignmentCase(NOBODY, 'otherPlan') },
    ],
    listCheckIns: buildReadCases(['checkIn']),
    createCheckIn: buildCreateCases(
        buildSelfCase({
            body: ({ owner }) => buildCheckIn({ connectionId: owner.coachConnectionId, weightKg: 70 }),
        }),
        ['checkIn'],
    ),
    listUnreviewedCheckIns: buildCoachListCase(['checkIn']),
    saveCheckInReview: buildRecordCase(OWN_COACH, ['checkIn'], { body: () => ({ text: 'Great week' }) }),
    listLogComments: { allowed: OWNER_AND_COACH, fixtures: ['log', 'coachComment'], pathId: 'log' },
    createLogComment: buildCreateCases(
        buildRecordCase(OWNER_AND_COACH, ['log'], { body: () => ({ id: randomUUID(), text: 'Well done' }) }),
        ['log', 'ownerComment'],
        OWNER,
    ),
    deleteLogComment: [
        buildRecordCase(OWNER, ['log', 'ownerComment'], { name: 'of the owner' }),
        buildRecordCase(OWN_COACH, ['log', 'coachComment'], { name: 'of the coach' }),
    ],
    listNotifications: [
        buildSelfCase({ name: 'of the owner', fixtures: ['log', 'coachComment'] }),
        { name: 'of the coach', ...buildCoachListCase(['checkIn']) },
    ],
    markNotificationsRead: buildSelfCase({
        fixtures: ['log', 'coachComment'],
        body: ({ log }) => ({ subjectId: log.id }),
    }),
};
