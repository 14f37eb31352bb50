import { filterClientsByName } from '../../src/utils/clientFormat';
import { formatCount } from '../../src/utils/format';

const REASON_ORDER = ['lowCompliance', 'inactive', 'noPlan', 'planEnding', 'checkIn'];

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
export const buildDashboardRows = (clients, searchText) => {
    const matches = filterClientsByName(clients, searchText);
    const attentionClients = matches.filter(client => client.attentionReasons.length > 0);
    const onTrackClients = matches.filter(client => client.attentionReasons.length === 0);
    const hasStats = clients.length > 0 && searchText.trim() === '';
    return [
        ...buildSection(
            'attention',
            {
                title: 'Needs attention',
                aside: `${attentionClients.length} of ${formatCount(clients.length, 'client')}`,
            },
            attentionClients.sort(compareUrgency),
        ),
        ...(hasStats ? [{ id: 'stats', type: 'stats', clients }] : []),
        ...buildSection(
            'onTrack',
            { title: 'On track', aside: 'Compliance, last 4 weeks' },
            onTrackClients.sort(compareRecency),
        ),
    ];
};
