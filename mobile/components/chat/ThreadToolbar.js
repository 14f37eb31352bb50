import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../src/utils/format';
import Button from '../Button';
import Chip from '../Chip';
import Row from '../Row';
import SearchField from '../SearchField';

const MIN_SEARCHABLE_THREAD_COUNT = 7;

/** A coach's search, unread filter and way to message several clients. `filter` is `{ search, isUnreadOnly }`. */
const ThreadToolbar = ({ threads, filter, onChange }) => {
    const navigation = useNavigation();
    const unreadThreadCount = threads.filter(thread => thread.unreadCount > 0).length;
    const canBroadcast = threads.filter(thread => !thread.isReadOnly).length > 1;
    return (
        <>
            {threads.length >= MIN_SEARCHABLE_THREAD_COUNT && (
                <SearchField
                    placeholder="Search conversations"
                    value={filter.search}
                    onChange={search => onChange({ ...filter, search })}
                />
            )}
            <Row isSpread isWrapping>
                <Chip
                    role="checkbox"
                    label={joinDetails('Unread', unreadThreadCount)}
                    isSelected={filter.isUnreadOnly}
                    onPress={() => onChange({ ...filter, isUnreadOnly: !filter.isUnreadOnly })}
                />
                {canBroadcast && (
                    <Button
                        label="Message several"
                        aria-label="Message several clients"
                        icon="megaphone-outline"
                        variant="secondary"
                        isCompact
                        onPress={() => navigation.navigate('Broadcast')}
                    />
                )}
            </Row>
        </>
    );
};

export default ThreadToolbar;
