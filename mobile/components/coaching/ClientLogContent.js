import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { describeBest, formatEffort, listLogStats } from '../../src/utils/logFormat';
import { formatBestValue } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import BadgeIcon from '../badges/BadgeIcon';
import LogComments from '../comments/LogComments';
import LogPills from '../history/LogPills';
import LogSetList from '../history/LogSetList';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import StatRow from '../StatRow';

const describePreviousBest = ({ metric, previousValue }, units) =>
    previousValue
        ? `New best, up from ${formatBestValue({ metric, value: previousValue }, units)}`
        : 'New best';

/** `hasCommentsFirst` puts the comments above the sets, for a coach who came to read one. */
const ClientLogContent = ({ log, hasCommentsFirst }) => {
    const units = useSelector(selectUnits);
    const hasFeedback = Boolean(log.effort || log.note);
    return (
        <>
            <LogPills log={log} />
            <StatRow stats={listLogStats(log, units)} />
            {(hasFeedback || log.bests.length > 0) && (
                <ListCard>
                    {hasFeedback && (
                        <ListRow
                            title={log.effort ? `Effort ${formatEffort(log.effort)}` : 'Note'}
                            leading={<IconTile icon="speedometer-outline" />}
                        >
                            {Boolean(log.note) && <AppText color="onSurfaceVariant">“{log.note}”</AppText>}
                        </ListRow>
                    )}
                    {log.bests.map(best => (
                        <ListRow
                            key={best.id}
                            title={describeBest(best, units).headline}
                            subtitle={describePreviousBest(best, units)}
                            leading={<BadgeIcon kind="personalBest" size={40} />}
                        />
                    ))}
                </ListCard>
            )}
            {hasCommentsFirst && <LogComments logId={log.id} />}
            <LogSetList log={log} units={units} />
            {!hasCommentsFirst && <LogComments logId={log.id} />}
        </>
    );
};

export default ClientLogContent;
