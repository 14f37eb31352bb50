import { useState } from 'react';
import { useSelector } from 'react-redux';
import FailedWriteList from '../../components/FailedWriteList';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/OfflineBanner';
import PendingPill from '../../components/PendingPill';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import CoachSection from '../../components/settings/CoachSection';
import DeleteAccountSheet from '../../components/settings/DeleteAccountSheet';
import NotificationsSection from '../../components/settings/NotificationsSection';
import PasswordSheet from '../../components/settings/PasswordSheet';
import PreferencesSection from '../../components/settings/PreferencesSection';
import PrivacySection from '../../components/settings/PrivacySection';
import ProfileSheet from '../../components/settings/ProfileSheet';
import SettingsRow from '../../components/settings/SettingsRow';
import StackHeader from '../../components/StackHeader';
import UserAvatar from '../../components/UserAvatar';
import useSignOut from '../../src/hooks/useSignOut';
import { selectUser } from '../../src/store/account/selectors';

const SHEETS = { profile: ProfileSheet, password: PasswordSheet, deletion: DeleteAccountSheet };

const SettingsScreen = ({ navigation }) => {
    const confirmSignOut = useSignOut();
    const user = useSelector(selectUser);
    const [sheetName, setSheetName] = useState(null);
    const OpenSheet = SHEETS[sheetName];
    const isClient = user.role === 'client';

    return (
        <Screen>
            <StackHeader title="Settings" />
            <ScreenScrollView>
                <OfflineBanner message="We’ll sync your settings later." />
                <FailedWriteList types={['patchProfile']} />
                <ListCard>
                    <ListRow
                        title={user.displayName}
                        subtitle={user.email}
                        leading={<UserAvatar name={user.displayName} size={52} tone="primary" />}
                        titleAccessory={<PendingPill recordId="profile" />}
                        onPress={() => setSheetName('profile')}
                    />
                    {isClient && (
                        <SettingsRow
                            icon="bandage-outline"
                            title="Equipment and injuries"
                            onPress={() => setSheetName('profile')}
                        />
                    )}
                    {isClient && (
                        <SettingsRow
                            icon="watch-outline"
                            title="Devices"
                            subtitle="Watch, scale and nutrition apps"
                            onPress={() => navigation.navigate('Devices')}
                        />
                    )}
                </ListCard>
                <PreferencesSection />
                <NotificationsSection />
                {isClient && <CoachSection />}
                <PrivacySection />
                <SectionHeader title="Account" />
                <ListCard>
                    <SettingsRow
                        icon="lock-closed-outline"
                        title="Change password"
                        onPress={() => setSheetName('password')}
                    />
                    <SettingsRow
                        icon="log-out-outline"
                        title="Sign out"
                        hasChevron={false}
                        onPress={confirmSignOut}
                    />
                    <SettingsRow
                        icon="trash-outline"
                        tone="danger"
                        title="Delete account"
                        hasChevron={false}
                        onPress={() => setSheetName('deletion')}
                    />
                </ListCard>
            </ScreenScrollView>
            {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
        </Screen>
    );
};

export default SettingsScreen;
