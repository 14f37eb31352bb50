import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../support/testServer.js';
import { AUTHORING_COACH, EVERYONE, NOBODY, OWNER, OWNER_AND_COACH, SIGNED_IN } from '../callers.js';
import { buildSelfCase } from '../caseBuilders.js';

const COACHES = [...AUTHORING_COACH, 'otherCoach'];

const buildSignInCase = (allowed, password) => ({
    allowed,
    body: ({ owner }) => ({ email: owner.email, password }),
});

const buildResetCase = (allowed, userName) => ({
    allowed,
    fixtures: ['resetCode'],
    body: scenario => ({
        email: scenario[userName].email,
        code: scenario.resetCode,
        password: TEST_PASSWORD,
    }),
    isSingleUse: true,
});

const buildExportCase = (allowed, pathId) => ({
    allowed,
    fixtures: ['meal', 'exportGrant'],
    pathId,
    query: ({ exportGrant }) => exportGrant,
});

// In a public operation, the password, token, code or signature is the credential.
export const cases = {
    getHealth: { allowed: EVERYONE },
    createAccount: {
        allowed: EVERYONE,
        body: () => ({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD }),
    },
    startSession: [
        buildSignInCase(EVERYONE, TEST_PASSWORD),
        { name: 'with a wrong password', ...buildSignInCase(NOBODY, 'not the password') },
    ],
    endSession: buildSelfCase({ isSingleUse: true }),
    refreshTokens: [
        {
            allowed: EVERYONE,
            fixtures: ['session'],
            body: ({ session }) => ({ refreshToken: session.refreshToken }),
        },
        {
            name: 'with an access token',
            allowed: NOBODY,
            fixtures: ['session'],
            body: ({ session }) => ({ refreshToken: session.accessToken }),
        },
    ],
    requestPasswordReset: { allowed: EVERYONE, body: ({ owner }) => ({ email: owner.email }) },
    confirmPasswordReset: [
        buildResetCase(EVERYONE, 'owner'),
        { name: 'with the code of another account', ...buildResetCase(NOBODY, 'ownCoach') },
    ],
    getCurrentUser: buildSelfCase(),
    patchProfile: buildSelfCase({
        fixtures: ['plan', 'enrollment'],
        body: ({ owner }) => ({ id: owner.id, displayName: 'Renamed', preferredWorkoutTime: '07:00' }),
    }),
    // Deleting the coach's account ends the owner's connection.
    deleteAccount: buildSelfCase({ allowed: OWNER_AND_COACH, isSingleUse: true }),
    changePassword: buildSelfCase({
        body: () => ({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
    }),
    completeOnboarding: buildSelfCase({
        body: () => ({ displayName: 'Renamed', units: 'metric', timezone: 'UTC' }),
    }),
    redeemInvite: {
        allowed: OWNER,
        isolated: COACHES,
        fixtures: ['disconnection', 'inviteCode'],
        body: ({ inviteCode }) => ({ inviteCode }),
        isSingleUse: true,
    },
    connectCoach: {
        allowed: OWNER,
        isolated: ['otherClient'],
        fixtures: ['disconnection'],
        body: ({ ownCoach }) => ({ connectCode: ownCoach.connectCode }),
        isSingleUse: true,
    },
    disconnectCoach: buildSelfCase({ isSingleUse: true }),
    regenerateConnectCode: { allowed: AUTHORING_COACH, isolated: ['otherCoach'] },
    createCoachLookup: {
        allowed: SIGNED_IN,
        body: ({ ownCoach }) => ({ connectCode: ownCoach.connectCode }),
    },
    createExport: buildSelfCase(),
    downloadExport: [
        buildExportCase(EVERYONE, 'owner'),
        { name: 'with the signature of another user', ...buildExportCase(NOBODY, 'ownCoach') },
    ],
    // The coach's snapshot names the owner in their thread.
    getSnapshot: buildSelfCase({
        allowed: OWNER_AND_COACH,
        fixtures: [
            'plan',
            'enrollment',
            'log',
            'meal',
            'habit',
            'habitCheck',
            'goal',
            'measurement',
            'checkIn',
        ],
    }),
};
