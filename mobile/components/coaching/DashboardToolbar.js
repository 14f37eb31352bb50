import { sumBy } from '@matside/domain/numbers';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../src/utils/format';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import SearchField from '../SearchField';

/** Search, the actions that concern several clients, and the way into the check-in queue. */
const DashboardToolbar = ({ clients, searchText, onSearch, onInvite }) => {
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const checkInCount = sumBy(clients, client => client.unreviewedCheckInCount);

    const actions = [
        {
            label: 'Invite a client',
            description: 'Share your connect code',
            icon: 'person-add-outline',
            onPress: onInvite,
        },
        {
            label: 'Assign a plan',
            description: 'To one client or many',
            icon: 'calendar-outline',
            onPress: () => navigation.navigate('AssignPlan'),
        },
        {
            label: 'Assign a habit',
            description: 'To one client or many',
            icon: 'checkmark-circle-outline',
            onPress: () => navigation.navigate('AssignHabit'),
        },
        {
            label: 'Send a message',
            description: 'To one client or many',
            icon: 'chatbubbles-outline',
            onPress: () => navigation.navigate('Broadcast'),
        },
    ];

    return (
        <>
            <Row>
                <SearchField
                    placeholder="Search clients"
                    value={searchText}
                    onChange={onSearch}
                    style={styles.search}
                />
                <IconButton
                    icon="add"
                    label="Invite, assign or message"
                    color="onPrimary"
                    fill="primary"
                    onPress={() => setIsMenuOpen(true)}
                />
            </Row>
            {checkInCount > 0 && searchText === '' && (
                <Notice
                    tone="primary"
                    icon="clipboard-outline"
                    message={`${formatCount(checkInCount, 'check-in')} waiting`}
                    action={{ label: 'Start review', onPress: () => navigation.navigate('CheckInReview') }}
                />
            )}
            {isMenuOpen && (
                <ActionSheet title="Your clients" actions={actions} onClose={() => setIsMenuOpen(false)} />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    search: { flex: 1 },
});

export default DashboardToolbar;
