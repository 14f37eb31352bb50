import { formatCount, formatDuration, joinDetails } from '../../src/utils/format';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const SharedLogCard = ({ sharedLog, style, ...rowProps }) => (
    <Card isFlush style={style}>
        <ListRow
            title={sharedLog.title}
            subtitle={joinDetails(
                formatDuration(sharedLog.durationSec),
                sharedLog.setCount > 0 && formatCount(sharedLog.setCount, 'set'),
            )}
            leading={<IconTile icon="barbell-outline" tone="success" />}
            {...rowProps}
        />
    </Card>
);

export default SharedLogCard;
