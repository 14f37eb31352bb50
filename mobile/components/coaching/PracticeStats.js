import { getCompliancePercent } from '@matside/domain/coaching';
import { sumBy } from '@matside/domain/numbers';
import { formatCompliance, isActiveToday } from '../../src/utils/clientFormat';
import StatRow from '../StatRow';

const PracticeStats = ({ clients, style }) => {
    const compliancePercent = getCompliancePercent({
        doneCount: sumBy(clients, client => client.doneCount),
        missedCount: sumBy(clients, client => client.missedCount),
    });
    return (
        <StatRow
            style={style}
            stats={[
                { value: formatCompliance(compliancePercent), label: 'Compliance' },
                {
                    value: clients.filter(isActiveToday).length,
                    unit: `of ${clients.length}`,
                    label: 'Active today',
                },
                { value: sumBy(clients, client => client.recentBestCount), label: 'New bests' },
            ]}
        />
    );
};

export default PracticeStats;
