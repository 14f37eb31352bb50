import { formatDay, joinDetails } from '../../src/utils/format';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Pill from '../Pill';

const getStatusPill = ({ status, isSkipped }) => {
    if (status === 'missed') {
        return <Pill label={isSkipped ? 'Skipped' : 'Missed'} tone="danger" />;
    }
    return status === 'done' && <Pill label="Done" icon="checkmark" tone="success" />;
};

/** An item of a client's schedule. `today` is the client's date. */
const ClientItemRow = ({ item, today, action, onPress }) => (
    <ListRow
        title={item.title}
        titleAccessory={getStatusPill(item)}
        subtitle={joinDetails(
            formatDay(item.date, today),
            item.time,
            item.durationMinutes && `${item.durationMinutes} min`,
        )}
        leading={
            item.kind === 'activity' ? (
                <IconTile icon="walk-outline" tone="accent" />
            ) : (
                <IconTile icon="barbell-outline" tone={item.status === 'done' ? 'primary' : 'neutral'} />
            )
        }
        action={action}
        onPress={onPress}
    />
);

export default ClientItemRow;
