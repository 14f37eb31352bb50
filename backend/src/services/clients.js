import { getCompliancePercent, listAttentionReasons, validateClientNote } from '@matside/domain/coaching';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { toLocalDate } from '@matside/domain/timezones';
import { assertFound, assertValid } from '../errors.js';
import { findClientNote, listClientFigures, listClientTimezones, saveClientNote } from '../models/clients.js';
import { listCurrentEnrollments } from '../models/enrollments.js';
import { logSummaryTable } from '../models/logSummaries.js';
import { scheduledItemTable } from '../models/scheduledItems.js';
import { getSubject } from './access.js';
import { summarizeTracking } from './clientTracking.js';

const RECENT_LOG_COUNT = 5;

/** Unlike `getSubject`, never returns the caller. */
export const getClientOfCoach = async (database, coach, clientId) =>
    assertFound(clientId !== coach.id && (await getSubject(database, coach, clientId)), 'Client', clientId);

const toSummary = ({ activityKind, activityTitle, occurredAt, ...figures }, now) => {
    const inactiveSince = Math.max(occurredAt ?? 0, figures.connectedAt);
    const summary = {
        ...figures,
        compliancePercent: getCompliancePercent(figures),
        inactiveDayCount: Math.max(0, Math.floor((now - inactiveSince) / MILLISECONDS_PER_DAY)),
        lastActivity: activityKind && { kind: activityKind, title: activityTitle, occurredAt },
    };
    return { ...summary, attentionReasons: listAttentionReasons(summary) };
};

/** Summarizes every client of `coach`, or `clientId` alone. */
export const summarizeClients = async ({ pool, clock }, coach, clientId) => {
    const now = clock.now();
    const clients = await listClientTimezones(pool, coach.id, clientId);
    const datedClients = clients.map(({ id, timezone }) => ({ id, today: toLocalDate(now, timezone) }));
    const rows = await listClientFigures(pool, coach.id, datedClients);
    return rows.map(row => toSummary(row, now));
};

export const getClientDetail = async (context, coach, clientId) => {
    const { pool } = context;
    const client = await getClientOfCoach(pool, coach, clientId);
    const [summary] = await summarizeClients(context, coach, clientId);
    const { today } = assertFound(summary, 'Client', clientId);
    const [note, enrollments, todayItems, recentLogs, tracking] = await Promise.all([
        findClientNote(pool, client.coachConnectionId),
        listCurrentEnrollments(pool, clientId),
        scheduledItemTable.listAll(pool, clientId, { from: today, to: today }),
        logSummaryTable.listPage(pool, clientId, { limit: RECENT_LOG_COUNT }),
        summarizeTracking(pool, client, today),
    ]);
    return {
        ...summary,
        preferredWorkoutTime: client.preferredWorkoutTime,
        injuries: client.injuries,
        equipment: client.equipment,
        note: note?.text ?? '',
        enrollments,
        todayItems,
        recentLogs: recentLogs.items,
        tracking,
    };
};

export const changeClientNote = async ({ pool }, coach, clientId, input) => {
    const client = await getClientOfCoach(pool, coach, clientId);
    assertValid(validateClientNote(input), input);
    return assertFound(
        await saveClientNote(pool, client.coachConnectionId, input.text.trim()),
        'Client',
        clientId,
    );
};
