import sql from 'sql-template-tag';
import { toAssignments, toColumnList } from './columns.js';
import { queryRow } from './database.js';

const UPDATABLE_FIELDS = [
    'role',
    'displayName',
    'units',
    'timezone',
    'connectCode',
    'preferredWorkoutTime',
    'reminderMinutes',
    'hasWorkoutReminders',
    'hasHabitReminders',
    'hasMessageEmails',
    'injuries',
    'equipment',
];

export const USER_COLUMNS = sql`
    ${toColumnList(['id', 'authId', 'createdAt', ...UPDATABLE_FIELDS], 'users')}, accounts.email,
    coach_connections.id AS coach_connection_id, coach_connections.coach_id, coach.display_name AS coach_name`;

// The inner join leaves out deleted users, who have no account.
export const USER_TABLES = sql`
    users
    JOIN accounts ON accounts.id = users.auth_id
    LEFT JOIN coach_connections ON coach_connections.client_id = users.id
    LEFT JOIN users coach ON coach.id = coach_connections.coach_id`;

export const findUser = (database, id) =>
    queryRow(database, sql`SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.id = ${id}`);

export const findCoachByConnectCode = (database, connectCode) =>
    queryRow(
        database,
        sql`SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.connect_code = ${connectCode}`,
    );

export const findOrCreateUser = async (database, authId) => {
    await queryRow(database, sql`INSERT INTO users (auth_id) VALUES (${authId}) ON CONFLICT DO NOTHING`);
    return queryRow(
        database,
        sql`SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.auth_id = ${authId}`,
    );
};

export const updateUserFields = async (database, id, changes) => {
    const user = await findUser(database, id);
    const values = Object.fromEntries(UPDATABLE_FIELDS.map(field => [field, changes[field] ?? user[field]]));
    await queryRow(database, sql`UPDATE users SET ${toAssignments(values)} WHERE id = ${id}`);
    return { ...user, ...values };
};
