import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { importDirectory } from './importDirectory.js';

// A module in jobs/ exports `runJob(context, payload)` and, if it is periodic, a crontab `schedule`.
const jobsByName = await importDirectory(new URL('jobs/', import.meta.url));

const RESTART_DELAY_MILLISECONDS = 2000;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

const createRunnerOptions = context => ({
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_METHODS[level]](message)),
    taskList: Object.fromEntries(
        Object.entries(jobsByName).map(([name, job]) => [name, payload => job.runJob(context, payload)]),
    ),
});

const startRunner = context =>
    run({
        ...createRunnerOptions(context),
        concurrency: 2,
        parsedCronItems: parseCronItems(
            Object.entries(jobsByName)
                .filter(([, job]) => job.schedule)
                .map(([name, job]) => ({ task: name, match: job.schedule })),
        ),
    });

/** Runs one runner until `signal` aborts, a query for the next job fails, or the runner ends itself. */
const runUntilFailure = async (context, signal) => {
    const runner = await startRunner(context);
    let hasEnded = false;
    runner.events.once('stop', () => (hasEnded = true));
    const failure = once(runner.events, 'worker:getJob:error', { signal });
    await Promise.race([runner.promise, failure]).catch(() => {});
    if (!hasEnded) {
        await runner.stop();
    }
};

/**
 * Runs queued and periodic jobs until `stop()`. Each job runs in one of the server processes.
 * After a database outage a runner may have ended, or may have cached a failed lookup, so it is replaced.
 */
export const startJobRunner = context => {
    const controller = new AbortController();
    const { signal } = controller;

    const superviseRunners = async () => {
        while (!signal.aborted) {
            await runUntilFailure(context, signal).catch(err =>
                context.logger.warn({ err }, 'Job runner failed'),
            );
            await sleep(RESTART_DELAY_MILLISECONDS, null, { signal }).catch(() => {});
        }
    };
    const supervision = superviseRunners();

    return {
        stop: () => {
            controller.abort();
            return supervision;
        },
    };
};

/** Runs the queued jobs that are due, then resolves. */
export const runDueJobs = context => runOnce(createRunnerOptions(context));
