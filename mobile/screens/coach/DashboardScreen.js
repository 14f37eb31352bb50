import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConnectCodeRow from '../../components/coaching/ConnectCodeRow';
import ConnectCodeSheet from '../../components/coaching/ConnectCodeSheet';
import DashboardRow from '../../components/coaching/DashboardRow';
import { buildDashboardRows } from '../../components/coaching/dashboardRows';
import DashboardToolbar from '../../components/coaching/DashboardToolbar';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import Skeleton from '../../components/Skeleton';
import TopBar from '../../components/TopBar';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import useMinuteClock from '../../src/hooks/useMinuteClock';
import useRefresh from '../../src/hooks/useRefresh';
import { useClientsQuery } from '../../src/store/coaching/clientQueries';
import { spacing } from '../../src/theme';

const POLLING_INTERVAL_MILLISECONDS = 60_000;
const NO_CLIENTS = [];

const DashboardScreen = () => {
    const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MILLISECONDS : 0;
    const query = useRefetchOnReturn(useClientsQuery(undefined, { pollingInterval }));
    const refresh = useRefresh(query.refetch);
    const now = useMinuteClock();
    const [searchText, setSearchText] = useState('');
    const [isInviteOpen, setIsInviteOpen] = useState(false);
    const clients = query.currentData ?? NO_CLIENTS;
    const rows = useMemo(() => buildDashboardRows(clients, searchText), [clients, searchText]);
    const openInvite = () => setIsInviteOpen(true);

    const renderEmptyState = () =>
        clients.length > 0 ? (
            <EmptyState
                icon="search-outline"
                title="No client by that name"
                message="Check the spelling, or invite them with your connect code."
            />
        ) : (
            <EmptyState
                icon="people-outline"
                title="No clients yet"
                message="Share your connect code. Everyone who enters it shows up here."
                action={{ label: 'Invite a client', icon: 'person-add-outline', onPress: openInvite }}
            />
        );

    return (
        <Screen>
            <TopBar title="Clients" />
            <ScreenList
                data={rows}
                renderItem={({ item }) => <DashboardRow row={item} now={now} />}
                refresh={refresh}
                initialNumToRender={16}
                contentStyle={styles.content}
                ListHeaderComponentStyle={styles.header}
                ListHeaderComponent={
                    <>
                        <OfflineBanner message="This may be out of date." />
                        <FailedWriteList />
                        {clients.length > 0 && (
                            <DashboardToolbar
                                clients={clients}
                                searchText={searchText}
                                onSearch={setSearchText}
                                onInvite={openInvite}
                            />
                        )}
                    </>
                }
                ListEmptyComponent={
                    <View style={styles.empty}>
                        <QueryContent query={query} skeleton={<Skeleton rowCount={6} />}>
                            {renderEmptyState}
                        </QueryContent>
                    </View>
                }
                ListFooterComponent={<ConnectCodeRow onShare={openInvite} />}
            />
            {isInviteOpen && <ConnectCodeSheet onClose={() => setIsInviteOpen(false)} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: 0 },
    header: { gap: spacing.md },
    empty: { paddingTop: spacing.md },
});

export default DashboardScreen;
