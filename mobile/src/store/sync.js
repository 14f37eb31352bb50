import { createIdleCall } from '../utils/idleCall';
import { createSingleFlight } from '../utils/singleFlight';
import { environmentChanged, selectIsOnline } from './environment';
import { selectUserId } from './session';
import { loadSnapshot } from './snapshot';
import { SENDER_NAMES, sendPendingWrites } from './writeSender';

const SNAPSHOT_DEBOUNCE_MILLISECONDS = 400;
const BACKOFF_MILLISECONDS = { initial: 1000, max: 60_000 };

/** Repeats `retry` with exponential backoff and jitter for as long as failures are reported. */
const createBackoff = retry => {
    let failureCount = 0;
    let timer;
    return {
        report: hasFailed => {
            clearTimeout(timer);
            failureCount = hasFailed ? failureCount + 1 : 0;
            if (hasFailed) {
                const delay = Math.min(
                    BACKOFF_MILLISECONDS.max,
                    BACKOFF_MILLISECONDS.initial * 2 ** (failureCount - 1),
                );
                timer = setTimeout(retry, delay * (0.75 + Math.random() / 4));
            }
        },
        cancel: () => clearTimeout(timer),
    };
};

/** Creates the functions that exchange data with the server. None rejects: a failure is retried. */
export const createSync = ({ dispatch, getState }) => {
    let isRunning = false;
    let debounceTimer;
    const backoffs = [];

    const canSync = () => isRunning && Boolean(selectUserId(getState())) && selectIsOnline(getState());

    /** `attempt` resolves to whether it must be retried. */
    const createTask = attempt => {
        const runTask = createSingleFlight(async () => {
            const needsRetry = canSync() && (await attempt().catch(() => true));
            backoff.report(needsRetry && canSync());
        });
        const backoff = createBackoff(runTask);
        backoffs.push(backoff);
        return runTask;
    };

    const refreshSnapshot = createTask(async () => {
        const hasSyncFailed = await dispatch(loadSnapshot()).then(
            () => false,
            () => true,
        );
        dispatch(environmentChanged({ hasSyncFailed }));
        return hasSyncFailed;
    });

    const requestSnapshot = () => {
        clearTimeout(debounceTimer);
        debounceTimer = canSync() && setTimeout(refreshSnapshot, SNAPSHOT_DEBOUNCE_MILLISECONDS);
    };

    const senders = SENDER_NAMES.map(senderName =>
        createTask(async () => {
            const { settledCount, needsRetry } = await dispatch(sendPendingWrites(senderName));
            if (settledCount > 0) {
                requestSnapshot();
                // A write of another sender may have been waiting for one of these.
                senders
                    .filter((_, index) => SENDER_NAMES[index] !== senderName)
                    .forEach(runSender => runSender());
            }
            return needsRetry;
        }),
    );

    /** Starts every sender, and resolves when the records are sent; uploads delay nothing. */
    const sendWrites = () => senders.map(runSender => runSender())[SENDER_NAMES.indexOf('record')];

    const idleSend = createIdleCall(sendWrites);

    return {
        sendWrites,
        /** Sends the queue after the frame that confirms a write. */
        requestSend: idleSend.request,
        requestSnapshot,
        /** Sends the queue in order, then fetches the snapshot. */
        synchronize: async () => {
            await sendWrites();
            clearTimeout(debounceTimer);
            await refreshSnapshot();
        },
        start: () => {
            isRunning = true;
        },
        stop: () => {
            isRunning = false;
            idleSend.cancel();
            clearTimeout(debounceTimer);
            backoffs.forEach(backoff => backoff.cancel());
        },
    };
};

export const synchronize =
    () =>
    (_dispatch, _getState, { sync }) =>
        sync.synchronize();

/** Fetches the snapshot soon; requests in quick succession share one fetch. */
export const requestSnapshot =
    () =>
    (_dispatch, _getState, { sync }) =>
        sync.requestSnapshot();
