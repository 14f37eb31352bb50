import { countDaysBetween } from '@matside/domain/dates';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createEntityAdapter, current, isDraft } from '@reduxjs/toolkit';
import { limitCacheLength } from './storage';

/**
 * Defines a normalized collection of the user's own records, stored at `records[name]`.
 * The methods take the records of every collection, as an immer draft.
 * @param {object} definition
 * @param {string} definition.name Also its property in the snapshot.
 * @param {(record) => string} [definition.selectId]
 * @param {(range) => Promise<object[]>} [definition.fetchRange] Loads the records dated `from` to `to`.
 */
export const defineCollection = ({ name, selectId = record => record.id, fetchRange }) => {
    const adapter = createEntityAdapter({ selectId });

    // Reading through a draft would create a proxy per record.
    const list = records => {
        const collection = records[name];
        return Object.values((isDraft(collection) ? current(collection) : collection).entities);
    };

    return {
        name,
        fetchRange,
        list,
        getInitialState: adapter.getInitialState,
        find: (records, id) => records[name].entities[id],
        set: (records, record) => adapter.setOne(records[name], record),
        setMany: (records, newRecords) => adapter.setMany(records[name], newRecords),
        update: (records, id, changes) => adapter.updateOne(records[name], { id, changes }),
        remove: (records, id) => adapter.removeOne(records[name], id),
        removeWhere: (records, predicate) =>
            adapter.removeMany(records[name], list(records).filter(predicate).map(selectId)),

        /** Returns the part of the collection's `state` to persist: of a history, the records nearest `today`. */
        getPersistedState: (state, today) => {
            if (!fetchRange) {
                return state;
            }
            const nearestFirst = Object.values(state.entities)
                .map(record => ({ record, dayCount: Math.abs(countDaysBetween(today, record.date)) }))
                .sort((first, second) => first.dayCount - second.dayCount)
                .map(({ record }) => record);
            const keptIds = new Set(limitCacheLength(nearestFirst).map(selectId));
            const ids = state.ids.filter(id => keptIds.has(id));
            return { ids, entities: Object.fromEntries(ids.map(id => [id, state.entities[id]])) };
        },

        /** Replaces the records whose `date` is from `from` to `to`. Unchanged ones keep their identity. */
        replaceRange: (records, { items, from, to }) => {
            const { entities } = current(records[name]);
            const receivedIds = new Set(items.map(selectId));
            const isInRange = ({ date }) => (!from || date >= from) && (!to || date <= to);
            const removedIds = Object.keys(entities).filter(
                id => !receivedIds.has(id) && isInRange(entities[id]),
            );
            const changedItems = items.filter(item => {
                const storedItem = entities[selectId(item)];
                return copyWithStructuralSharing(storedItem, item) !== storedItem;
            });
            adapter.removeMany(records[name], removedIds);
            adapter.setMany(records[name], changedItems);
        },
    };
};
