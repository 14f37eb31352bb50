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

/**
 * Runs queued and periodic jobs until `stop()`. Each job runs in one of the server processes.
 * A runner ends itself on some database errors, so a new one is started after it.
 */
export const startJobRunner = async context => {
    let runner = await startRunner(context);
    let restartTimer;
    let isStopping = false;

    const scheduleRestart = () => {
        runner = null;
        restartTimer = isStopping ? null : setTimeout(restartRunner, RESTART_DELAY_MILLISECONDS);
    };
    const restartRunner = async () => {
        try {
            runner = await startRunner(context);
            await runner.promise;
        } catch (err) {
            context.logger.warn({ err }, 'Job runner failed');
        }
        scheduleRestart();
    };
    runner.promise.then(scheduleRestart, scheduleRestart);

    return {
        stop: async () => {
            isStopping = true;
            clearTimeout(restartTimer);
            await runner?.stop();
        },
    };
};

/** Runs the queued jobs that are due, then resolves. */
export const runDueJobs = context => runOnce(createRunnerOptions(context));
