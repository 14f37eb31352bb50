import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { formatCount, formatDay, joinDetails } from '../../src/utils/format';
import { formatBestValue } from '../../src/utils/trainingFormat';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Pill from '../Pill';

const describeBests = (bests, units) =>
    bests.length === 1 ? `Best ${formatBestValue(bests[0], units)}` : `${bests.length} bests`;

const ClientLogRow = ({ log, clientName, hasDate = true }) => {
    const navigation = useNavigation();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    return (
        <ListRow
            title={log.title}
            titleAccessory={
                <>
                    {log.bests.length > 0 && (
                        <Pill label={describeBests(log.bests, units)} icon="trophy" tone="primary" />
                    )}
                    {log.commentCount > 0 && (
                        <Pill label={formatCount(log.commentCount, 'comment')} tone="accent" />
                    )}
                </>
            }
            subtitle={joinDetails(
                hasDate && formatDay(log.date, today),
                `${Math.max(1, Math.round(log.durationSec / 60))} min`,
                log.setCount > 0 && formatCount(log.setCount, 'set'),
            )}
            leading={<IconTile icon={log.source === 'device' ? 'watch-outline' : 'barbell-outline'} />}
            onPress={() => navigation.push('ClientLog', { logId: log.id, clientName })}
        />
    );
};

export default ClientLogRow;
