import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { formatDuration } from '../../src/utils/format';
import { formatBestValue } from '../../src/utils/trainingFormat';
import Card from '../Card';
import CommentRow from '../comments/CommentRow';
import LogComments from '../comments/LogComments';
import LogSetList from '../history/LogSetList';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import StatRow from '../StatRow';

const describeBest = (best, units) =>
    `New best: ${formatBestValue(best, units)}, up from ${formatBestValue({ ...best, value: best.previousValue }, units)}`;

const ClientLogContent = ({ log, clientName }) => {
    const units = useSelector(selectUnits);
    const stats = [
        { value: formatDuration(log.durationSec), label: 'Time' },
        { value: log.sets.length, label: 'Sets' },
        { value: log.effort ?? '–', unit: log.effort && 'of 10', label: 'Effort' },
    ];
    return (
        <>
            <StatRow stats={stats} />
            <Notice
                tone="accent"
                icon="timer-outline"
                message={log.shortenedToMinutes && `Short on time: cut to ${log.shortenedToMinutes} min`}
            />
            {Boolean(log.note) && (
                <Card>
                    <CommentRow authorName={clientName} detail="noted" text={log.note} />
                </Card>
            )}
            {log.bests.length > 0 && (
                <ListCard>
                    {log.bests.map(best => (
                        <ListRow
                            key={best.id}
                            title={best.title}
                            subtitle={describeBest(best, units)}
                            leading={<IconTile icon="trophy-outline" tone="warning" />}
                        />
                    ))}
                </ListCard>
            )}
            <LogSetList log={log} units={units} />
            <LogComments logId={log.id} />
        </>
    );
};

export default ClientLogContent;
