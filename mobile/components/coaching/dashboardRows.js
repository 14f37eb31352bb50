import { filterClientsByName } from '../../src/utils/clientFormat';
import { formatCount } from '../../src/utils/format';
import { DEFAULT_FILTER } from './dashboardFilters';

const REASON_ORDER = ['lowCompliance', 'inactive', 'noPlan', 'planEnding', 'checkIn'];
const ON_TRACK_HEADER = { title: 'On track', aside: 'Compliance, last 4 weeks' };

// Below more clients, the statistics would be out of view.
const MAX_CLIENT_COUNT_ABOVE_STATS = 6;

const getUrgencyRank = client => REASON_ORDER.indexOf(client.attentionReasons[0]);

const compareUrgency = (first, second) =>
    getUrgencyRank(first) - getUrgencyRank(second) || first.compliancePercent - second.compliancePercent;

const getActivityTime = client => Date.parse(client.lastActivity?.occurredAt ?? client.connectedAt);

const compareRecency = (first, second) => getActivityTime(second) - getActivityTime(first);

const buildSection = (type, header, clients) =>
    clients.length === 0
        ? []
        : [
              { id: type, type: 'header', header },
              ...clients.map((client, index) => ({
                  id: client.id,
                  type,
                  client,
                  isFirst: index === 0,
                  isLast: index === clients.length - 1,
              })),
          ];

/** Flattens the dashboard into rows of the types `header`, `attention`, `stats` and `onTrack`. */
export const buildDashboardRows = (clients, searchText, filter = DEFAULT_FILTER) => {
    const matches = filterClientsByName(clients, searchText).filter(filter.matches);
    const attentionClients = matches.filter(client => client.attentionReasons.length > 0);
    const onTrackClients = matches.filter(client => client.attentionReasons.length === 0);
    const hasStats = clients.length > 0 && searchText.trim() === '' && !filter.bulkAction;
    const filteredHeader = filter.bulkAction && {
        title: formatCount(matches.length, 'client'),
        bulkAction: filter.bulkAction,
        clientIds: matches.map(client => client.id),
    };
    const attentionHeader = {
        title: 'Needs attention',
        aside: `${attentionClients.length} of ${formatCount(clients.length, 'client')}`,
    };
    const attentionRows = buildSection(
        'attention',
        filteredHeader ?? attentionHeader,
        attentionClients.sort(compareUrgency),
    );
    const onTrackRows = buildSection(
        'onTrack',
        filteredHeader ?? ON_TRACK_HEADER,
        onTrackClients.sort(compareRecency),
    );
    const statsRows = hasStats ? [{ id: 'stats', type: 'stats', clients }] : [];
    return attentionClients.length > MAX_CLIENT_COUNT_ABOVE_STATS
        ? [...statsRows, ...attentionRows, ...onTrackRows]
        : [...attentionRows, ...statsRows, ...onTrackRows];
};
