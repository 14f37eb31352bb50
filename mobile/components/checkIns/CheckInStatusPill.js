import PendingPill from '../PendingPill';
import Pill from '../Pill';

const getPillProps = ({ reply, reviewedAt }) => {
    if (!reviewedAt) {
        return { label: 'Sent' };
    }
    return { label: reply ? 'Replied' : 'Reviewed', icon: 'checkmark', tone: 'success' };
};

const CheckInStatusPill = ({ checkIn }) => (
    <PendingPill recordId={checkIn.id} fallback={<Pill {...getPillProps(checkIn)} />} />
);

export default CheckInStatusPill;
