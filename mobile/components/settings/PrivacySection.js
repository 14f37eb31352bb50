import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { createExport } from '../../src/api/me';
import useOpenUrl from '../../src/hooks/useOpenUrl';
import useRequestAction from '../../src/hooks/useRequestAction';
import { useServices } from '../../src/services/context';
import ListCard from '../ListCard';
import SectionHeader from '../SectionHeader';
import SettingsRow from './SettingsRow';

const PrivacySection = () => {
    const navigation = useNavigation();
    const openUrl = useOpenUrl();
    const runAction = useRequestAction();
    const { apiUrl, privacyUrl, termsUrl } = useServices();
    const [isExporting, setIsExporting] = useState(false);

    const downloadExport = async () => {
        setIsExporting(true);
        await runAction({ sendRequest: async () => openUrl(apiUrl + (await createExport()).path) });
        setIsExporting(false);
    };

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
                    trailing={isExporting && <ActivityIndicator />}
                    hasChevron={!isExporting}
                    aria-busy={isExporting}
                    disabled={isExporting}
                    onPress={downloadExport}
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
