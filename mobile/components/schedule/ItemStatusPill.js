import Pill from '../Pill';

const ItemStatusPill = ({ status, isSkipped }) => {
    if (status === 'done') {
        return <Pill label="Done" icon="checkmark" tone="success" />;
    }
    return status === 'missed' ? <Pill label={isSkipped ? 'Skipped' : 'Missed'} /> : null;
};

export default ItemStatusPill;
