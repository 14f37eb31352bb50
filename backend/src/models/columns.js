// Converts between the camelCase fields of records and the snake_case columns of tables.
import sql, { join, raw } from 'sql-template-tag';

export const toCamelCase = name => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

export const toSnakeCase = name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

export const toSnakeCaseKeys = record =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [toSnakeCase(key), value]));

/** Builds a column list from camelCase field names, which must be constants. */
export const toColumnList = (fields, tableAlias) =>
    raw(fields.map(field => (tableAlias ? `${tableAlias}.` : '') + toSnakeCase(field)).join(', '));

/** Picks those of `fields` that `record` defines, and serializes the jsonb ones. */
export const toColumnValues = (record, fields, jsonFields) =>
    Object.fromEntries(
        fields
            .filter(field => record[field] !== undefined)
            .map(field => [
                field,
                jsonFields.includes(field) ? JSON.stringify(record[field]) : record[field],
            ]),
    );

/** Builds `column = value, …` from `values`, whose keys must be constants. */
export const toAssignments = values =>
    join(Object.entries(values).map(([field, value]) => sql`${raw(toSnakeCase(field))} = ${value}`));
