import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { describe, expect, test } from 'vitest';
import { issueInviteCode } from '../src/services/coachInvites.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

const onboardUser = async fields => {
    const user = await server.createClient({ displayName: null });
    const profile = { displayName: ' Nora ', units: 'imperial', timezone: 'Europe/Oslo', ...fields };
    return { user, response: await user.post('/me/onboarding', profile) };
};

describe('onboarding', () => {
    test('stores the trimmed name, the units and the time zone', async () => {
        const { response } = await onboardUser();

        expect(response.body).toMatchObject({
            displayName: 'Nora',
            units: 'imperial',
            timezone: 'Europe/Oslo',
        });
    });

    test('a connect code in lower case connects the client', async () => {
        const coach = await server.createCoach();

        const { response } = await onboardUser({ connectCode: coach.connectCode.toLowerCase() });

        expect(response.body).toMatchObject({ coachId: coach.id, coachName: 'Theo' });
    });

    test('a wrong connect code stores nothing', async () => {
        const { user, response } = await onboardUser({ connectCode: '000000' });

        expect(response.body.errors).toHaveProperty('connectCode');
        expect((await user.get('/me')).body.displayName).toBeNull();
    });

    test('an invite code makes a coach with a connect code', async () => {
        const { response } = await onboardUser({ inviteCode: await issueInviteCode(server.context) });

        expect(response.body).toMatchObject({ role: 'coach', connectCode: expect.stringMatching(/^\w{6}$/) });
    });

    test('an invite code that two users enter at once makes one coach', async () => {
        const inviteCode = await issueInviteCode(server.context);

        const results = await Promise.all([onboardUser({ inviteCode }), onboardUser({ inviteCode })]);

        expect(results.map(({ response }) => response.status).sort()).toEqual([200, 400]);
    });

    test('an invite code expires after 14 days', async () => {
        const inviteCode = await issueInviteCode(server.context);
        server.clock.advance(14 * MILLISECONDS_PER_DAY);

        expect((await onboardUser({ inviteCode })).response.body.code).toBe('invalid_invite_code');
    });

    test.each(['+05:00', 'IST', 'Mars/Olympus'])('the time zone %s is refused', async timezone => {
        expect((await onboardUser({ timezone })).response.status).toBe(400);
    });
});

describe('profile', () => {
    test('a client cannot set their own role', async () => {
        const client = await server.createClient();

        await client.patch('/me', { role: 'coach', units: 'imperial' });

        expect((await client.get('/me')).body).toMatchObject({ role: 'client', units: 'imperial' });
    });

    test('a client who has a coach cannot redeem an invite', async () => {
        const client = await server.createClient({ coach: await server.createCoach() });

        const response = await client.post('/me/invite', {
            inviteCode: await issueInviteCode(server.context),
        });

        expect(response.body.code).toBe('coach_connected');
    });

    test('a lookup returns the name of the coach and nothing else', async () => {
        const { connectCode } = await server.createCoach();
        const client = await server.createClient();

        expect((await client.post('/coach-lookups', { connectCode })).body).toEqual({ displayName: 'Theo' });
    });

    test('a regenerated connect code replaces the old one', async () => {
        const coach = await server.createCoach();
        const client = await server.createClient();
        await coach.post('/me/connect-code');

        expect((await client.put('/me/coach', { connectCode: coach.connectCode })).status).toBe(400);
    });

    test('disconnecting ends the access of the coach at once', async () => {
        const coach = await server.createCoach();
        const client = await server.createClient({ coach });

        await client.delete('/me/coach');

        expect((await coach.get(`/logs?userId=${client.id}`)).status).toBe(404);
    });
});
