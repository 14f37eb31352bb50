import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { createExport } from '../../src/api/me';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useServices } from '../../src/services/context';
import ListCard from '../ListCard';
import SectionHeader from '../SectionHeader';
import SettingsRow from './SettingsRow';

const PrivacySection = () => {
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const { apiUrl, privacyUrl, termsUrl } = useServices();

    const openUrl = url => Linking.openURL(url).catch(() => showSnackbar('We couldn’t open your browser.'));

    const handleExport = () =>
        createExport().then(
            ({ path }) => openUrl(apiUrl + path),
            error => showSnackbar(error.message),
        );

    return (
        <>
            <SectionHeader title="Privacy" />
            <ListCard>
                <SettingsRow
                    icon="ban-outline"
                    title="Blocked members"
                    onPress={() => navigation.navigate('BlockedMembers')}
                />
                <SettingsRow
                    icon="download-outline"
                    title="Export your data"
                    subtitle="Spreadsheets and photos in one file"
                    onPress={handleExport}
                />
                {Boolean(privacyUrl) && (
                    <SettingsRow
                        icon="shield-checkmark-outline"
                        title="Privacy policy"
                        role="link"
                        onPress={() => openUrl(privacyUrl)}
                    />
                )}
                {Boolean(termsUrl) && (
                    <SettingsRow
                        icon="document-text-outline"
                        title="Terms of use"
                        role="link"
                        onPress={() => openUrl(termsUrl)}
                    />
                )}
            </ListCard>
        </>
    );
};

export default PrivacySection;
