const hasReason = reason => client => client.attentionReasons.includes(reason);

const MESSAGE_ACTION = { label: 'Message all', routeName: 'Broadcast' };
const ASSIGN_ACTION = { label: 'Assign to all', routeName: 'AssignPlan' };

/** `bulkAction` opens its route with the `clientIds` that the filter matches. */
const FILTERS = [
    { value: 'all', label: 'All', matches: () => true },
    {
        value: 'lowCompliance',
        label: 'Low compliance',
        matches: hasReason('lowCompliance'),
        bulkAction: MESSAGE_ACTION,
    },
    { value: 'inactive', label: 'Inactive', matches: hasReason('inactive'), bulkAction: MESSAGE_ACTION },
    { value: 'noPlan', label: 'Needs a plan', matches: hasReason('noPlan'), bulkAction: ASSIGN_ACTION },
    {
        value: 'planEnding',
        label: 'Plan ending',
        matches: hasReason('planEnding'),
        bulkAction: ASSIGN_ACTION,
    },
    {
        value: 'onTrack',
        label: 'On track',
        matches: client => client.attentionReasons.length === 0,
        bulkAction: MESSAGE_ACTION,
    },
];

export const DEFAULT_FILTER = FILTERS[0];

// A shorter list fits in about one screen.
const MIN_FILTERED_CLIENT_COUNT = 10;

/** The filters that match at least one of `clients`, each with its `clientCount`. A short list has none. */
export const listDashboardFilters = clients =>
    clients.length < MIN_FILTERED_CLIENT_COUNT
        ? []
        : FILTERS.map(filter => ({ ...filter, clientCount: clients.filter(filter.matches).length })).filter(
              filter => filter.clientCount > 0,
          );
