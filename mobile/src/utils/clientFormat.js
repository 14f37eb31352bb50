import {
    LOW_COMPLIANCE_PERCENT,
    VERY_LOW_COMPLIANCE_PERCENT,
    getPlanEndDate,
} from '@matside/domain/coaching';
import { countDaysBetween } from '@matside/domain/dates';
import { toLocalDate } from '@matside/domain/timezones';
import { formatCount, formatTimeAgo, joinDetails } from './format';

const ACTIVITY_LABELS = {
    personalBest: 'New personal best',
    meal: 'Logged a meal',
    habitCheck: 'Checked a habit',
    measurement: 'Added a measurement',
    message: 'Sent a message',
    checkIn: 'Checked in',
};

export const formatCompliance = percent => (percent === null ? '–' : `${percent}%`);

/** A tone, which is also the name of its text colour; undefined without a figure. */
export const getComplianceTone = percent => {
    if (percent === null) {
        return undefined;
    }
    if (percent >= LOW_COMPLIANCE_PERCENT) {
        return 'success';
    }
    return percent >= VERY_LOW_COMPLIANCE_PERCENT ? 'warning' : 'danger';
};

const countDaysSince = (timestamp, { timezone, today }) =>
    countDaysBetween(toLocalDate(timestamp, timezone), today);

export const isActiveToday = client =>
    client.lastActivity !== null && countDaysSince(client.lastActivity.occurredAt, client) <= 0;

const formatJoined = client => {
    const dayCount = countDaysSince(client.connectedAt, client);
    return dayCount > 0 ? `Joined ${formatCount(dayCount, 'day')} ago` : 'Joined today';
};

/** "Finished Deep Core · 3 h ago" or "Joined today". */
export const formatLastActivity = (client, now) => {
    if (!client.lastActivity) {
        return formatJoined(client);
    }
    const { kind, title, occurredAt } = client.lastActivity;
    return joinDetails(ACTIVITY_LABELS[kind] ?? `Finished ${title}`, formatTimeAgo(occurredAt, now));
};

/** "Last active 6 days ago" or "Joined today". */
export const formatLastActive = (client, now) =>
    client.lastActivity
        ? `Last active ${formatTimeAgo(client.lastActivity.occurredAt, now).toLowerCase()}`
        : formatJoined(client);

const formatPlanEnd = ({ openPlans, today }) => {
    const dayCount = countDaysBetween(today, getPlanEndDate(openPlans));
    return dayCount > 0 ? `Plan ends in ${formatCount(dayCount, 'day')}` : 'Plan ends today';
};

const PILL_BUILDERS = {
    lowCompliance: ({ compliancePercent, missedCount }) => ({
        label: `${compliancePercent}% · missed ${missedCount}`,
        tone: getComplianceTone(compliancePercent),
    }),
    inactive: () => ({ label: 'Inactive', tone: 'warning' }),
    noPlan: () => ({ label: 'Needs a plan', tone: 'accent' }),
    planEnding: client => ({ label: formatPlanEnd(client), tone: 'accent' }),
    checkIn: () => ({ label: 'Check-in to review', tone: 'primary' }),
};

/** Returns the Pill props of each reason why the client needs attention. */
export const listAttentionPills = client =>
    client.attentionReasons.map(reason => PILL_BUILDERS[reason](client));

const normalizeName = name =>
    name
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

/** Ignores case and accents. */
export const matchesSearch = (name, searchText) =>
    normalizeName(name ?? '').includes(normalizeName(searchText.trim()));

export const filterClientsByName = (clients, searchText) =>
    clients.filter(client => matchesSearch(client.displayName, searchText));

export const getFirstName = name => (name ?? '').split(' ')[0];
