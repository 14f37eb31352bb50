import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { importDirectory } from './importDirectory.js';
import { unlockJobs } from './models/jobs.js';

// A module in jobs/ exports `runJob(context, payload)` and, if it is periodic, a crontab `schedule`.
export const jobsByName = await importDirectory(new URL('jobs/', import.meta.url));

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

const startRunner = (context, events) =>
    run({
        ...createRunnerOptions(context),
        events,
        concurrency: 2,
        // Only with batching does the runner handle a failure to store a job's result. Without it,
        // that failure is an unhandled rejection, which ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        parsedCronItems: parseCronItems(
            Object.entries(jobsByName)
                .filter(([, job]) => job.schedule)
                .map(([name, job]) => ({ task: name, match: job.schedule })),
        ),
    });

/**
 * Runs one runner until `signal` aborts, a query for the next job fails, or the runner ends itself.
 * Resolves to the id under which it has locked jobs.
 */
const runUntilFailure = async (context, signal) => {
    let poolId;
    let hasEnded = false;
    const events = new EventEmitter()
        .once('pool:create', ({ workerPool }) => (poolId = workerPool.id))
        .once('stop', () => (hasEnded = true));
    const runner = await startRunner(context, events);
    await Promise.race([runner.promise, once(events, 'worker:getJob:error', { signal })]).catch(() => {});
    await (hasEnded ? runner.promise : runner.stop());
    return poolId;
};

/**
 * Runs queued and periodic jobs until `stop()`. Each job runs in one of the server processes.
 * After a database outage a runner may have ended, or may have cached a failed lookup, so it is replaced.
 * The jobs whose results it could not store run again.
 */
export const startJobRunner = context => {
    const controller = new AbortController();
    const { signal } = controller;

    const superviseRunners = async () => {
        let endedPoolId = null;
        while (!signal.aborted) {
            try {
                if (endedPoolId) {
                    await unlockJobs(context.pool, endedPoolId);
                }
                endedPoolId = await runUntilFailure(context, signal);
            } catch (err) {
                context.logger.warn({ err }, 'Job runner failed');
            }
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
