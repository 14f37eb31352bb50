import { useSelector } from 'react-redux';
import { selectIsRecordPending } from '../src/store/writeQueue';
import Pill from './Pill';

/** Shows "Pending" while a write to the record waits to be sent, and `fallback` otherwise. */
const PendingPill = ({ recordId, fallback = null }) => {
    const isPending = useSelector(state => selectIsRecordPending(state, recordId));
    return isPending ? <Pill label="Pending" icon="time-outline" tone="warning" /> : fallback;
};

export default PendingPill;
