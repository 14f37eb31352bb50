import sql from 'sql-template-tag';
import { queryRow } from './database.js';

/**
 * Queues the job that jobs/ defines under `name`. Inside a transaction, it is queued on commit.
 * While a job with the same `key` is waiting, that job keeps its `runAt` and takes the new payload.
 */
export const enqueueJob = (database, name, payload, { runAt = null, key = null } = {}) =>
    queryRow(
        database,
        sql`SELECT id FROM graphile_worker.add_job(
                ${name}, ${JSON.stringify(payload)},
                run_at => ${runAt}, job_key => ${key}, job_key_mode => 'preserve_run_at')`,
    );

/** Releases the jobs that a worker pool still holds. Call it only after that pool has ended. */
export const unlockJobs = (database, poolId) =>
    queryRow(database, sql`SELECT graphile_worker.force_unlock_workers(${[poolId]})`);
