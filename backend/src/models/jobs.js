import sql from 'sql-template-tag';
import { queryRow } from './database.js';

/** Queues the job that jobs/ defines under `name` once per payload. In a transaction, it is queued on commit. */
export const enqueueJobs = (database, name, payloads) => {
    const specs = JSON.stringify(payloads.map(payload => ({ identifier: name, payload })));
    return queryRow(
        database,
        sql`SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
                SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${specs})))`,
    );
};

export const enqueueJob = (database, name, payload) => enqueueJobs(database, name, [payload]);

/** Releases the jobs that a worker pool still holds. Call it only after that pool has ended. */
export const unlockJobs = (database, poolId) =>
    queryRow(database, sql`SELECT graphile_worker.force_unlock_workers(${[poolId]})`);
