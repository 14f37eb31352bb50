import { expect } from '@playwright/test';
import { getBody } from '../../backend/tests/support/responses.js';
import { addPlan, startPlan } from '../../backend/tests/support/training.js';

/** Calls a method of one of the fakes in mobile/dev/fakes/. */
export const callFake = ({ page }, serviceName, methodName, argument) =>
    page.evaluate(call => window.fakeServices[call.serviceName][call.methodName](call.argument), {
        serviceName,
        methodName,
        argument,
    });

export const listScheduledReminders = phone => callFake(phone, 'pushGateway', 'listScheduled');
export const listDeliveredReminders = phone => callFake(phone, 'pushGateway', 'listDelivered');

export const sendToForeground = ({ page }) =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export const openDevices = async phone => {
    await phone.tap('Settings');
    await phone.tap(/^Devices/);
};

/** Connects the row with this title, and waits for its first import. */
export const connectSource = async (phone, title) => {
    await phone.tap(`Connect ${title}`);
    await expect(phone.getByRole('button', `Sync ${title}`)).not.toHaveAttribute('aria-busy', 'true');
};

/** Launches a phone whose clock, like the server's, starts at `time`. `advanceTo` moves both. */
export const openPhoneAt = async ({ server, openPhone }, user, time) => {
    server.clock.setTime(time);
    const phone = await openPhone(user, { beforeLaunch: page => page.clock.install({ time }) });
    const advanceTo = async newTime => {
        server.clock.setTime(newTime);
        await phone.page.clock.setSystemTime(newTime);
    };
    return { ...phone, advanceTo };
};

/** Creates a client whose plan starts on the date of `time`, with workouts at 18:00 UTC. */
export const createClientWithPlan = async (server, time, planFields) => {
    server.clock.setTime(time);
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await startPlan(coach, client, await addPlan(coach, planFields), time.slice(0, 10));
    return client;
};

/** Imports a run of 45 minutes from Apple Health, which starts now. */
export const importRun = client =>
    getBody(
        client.post('/health-imports', {
            provider: 'appleHealth',
            workouts: [
                {
                    externalId: 'run',
                    title: 'Running',
                    startedAt: new Date().toISOString(),
                    durationSec: 2700,
                },
            ],
        }),
    );
