import { useSelector } from 'react-redux';
import { selectIsRecordPending } from '../../src/store/writeQueue';
import { describeImport } from '../../src/utils/healthFormat';
import PendingPill from '../PendingPill';
import Pill from '../Pill';
import Row from '../Row';

/** Marks a log that is unsent, imported or shortened, or that earned `bestCount` personal bests. */
const LogPills = ({ log, bestCount = 0, style }) => {
    const isPending = useSelector(state => selectIsRecordPending(state, log.id));
    const pills = [
        isPending && <PendingPill key="pending" recordId={log.id} />,
        bestCount > 0 && (
            <Pill
                key="best"
                label={bestCount === 1 ? 'Best' : `${bestCount} bests`}
                icon="trophy"
                tone="primary"
            />
        ),
        log.source === 'device' && (
            <Pill key="device" label={describeImport(log)} icon="watch-outline" tone="accent" />
        ),
        log.shortenedToMinutes && (
            <Pill key="shortened" label={`Shortened to ${log.shortenedToMinutes} min`} icon="timer-outline" />
        ),
    ].filter(Boolean);
    return pills.length === 0 ? null : (
        <Row isWrapping gap={6} style={style}>
            {pills}
        </Row>
    );
};

export default LogPills;
