import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipSelector from '../../components/ChipSelector';
import ConnectCodeRow from '../../components/coaching/ConnectCodeRow';
import ConnectCodeSheet from '../../components/coaching/ConnectCodeSheet';
import { DEFAULT_FILTER, listDashboardFilters } from '../../components/coaching/dashboardFilters';
import DashboardRow from '../../components/coaching/DashboardRow';
import { buildDashboardRows } from '../../components/coaching/dashboardRows';
import DashboardToolbar from '../../components/coaching/DashboardToolbar';
import FirstSteps from '../../components/coaching/FirstSteps';
import NoClientsState from '../../components/coaching/NoClientsState';
import QueryOfflineBanner from '../../components/coaching/QueryOfflineBanner';
import EmptyState from '../../components/EmptyState';
import FailedWriteList from '../../components/FailedWriteList';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import Skeleton from '../../components/Skeleton';
import TopBar from '../../components/TopBar';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import useIdleFocus from '../../src/hooks/useIdleFocus';
import useMinuteClock from '../../src/hooks/useMinuteClock';
import useRefresh from '../../src/hooks/useRefresh';
import { useClientsQuery } from '../../src/store/coaching/clientQueries';
import { spacing } from '../../src/theme';

const POLLING_INTERVAL_MILLISECONDS = 60_000;
const NO_CLIENTS = [];

const toFilterOption = ({ value, label, clientCount }) => ({ value, label: `${label} · ${clientCount}` });

const DashboardScreen = () => {
    const pollingInterval = useIdleFocus() ? POLLING_INTERVAL_MILLISECONDS : 0;
    const query = useRefetchOnReturn(useClientsQuery(undefined, { pollingInterval }));
    const refresh = useRefresh(query.refetch);
    const now = useMinuteClock();
    const [searchText, setSearchText] = useState('');
    const [filterName, setFilterName] = useState(DEFAULT_FILTER.value);
    const [isInviteOpen, setIsInviteOpen] = useState(false);
    const clients = query.currentData ?? NO_CLIENTS;
    const filters = useMemo(() => listDashboardFilters(clients), [clients]);
    const chosenFilter = filters.find(({ value }) => value === filterName) ?? DEFAULT_FILTER;
    // A filter ends once its last client has left it.
    if (chosenFilter.value !== filterName) {
        setFilterName(chosenFilter.value);
    }
    const isSearching = searchText.trim() !== '';
    const filter = isSearching ? DEFAULT_FILTER : chosenFilter;
    const rows = useMemo(
        () => buildDashboardRows(clients, searchText, filter),
        [clients, searchText, filter],
    );
    const openInvite = () => setIsInviteOpen(true);

    const renderEmptyState = () =>
        clients.length > 0 ? (
            <EmptyState
                icon="search-outline"
                title="No client by that name"
                message="Check the spelling, or invite them with your connect code."
            />
        ) : (
            <>
                <NoClientsState />
                <FirstSteps />
            </>
        );

    return (
        <Screen>
            <TopBar title="Clients" />
            <ScreenList
                data={rows}
                renderItem={({ item }) => <DashboardRow row={item} now={now} />}
                refresh={refresh}
                initialNumToRender={16}
                keyboardDismissMode="on-drag"
                contentStyle={styles.content}
                ListHeaderComponentStyle={styles.header}
                ListHeaderComponent={
                    <>
                        <QueryOfflineBanner query={query} />
                        <FailedWriteList />
                        {clients.length > 0 && (
                            <DashboardToolbar
                                clients={clients}
                                searchText={searchText}
                                onSearch={setSearchText}
                                onInvite={openInvite}
                            />
                        )}
                        {filters.length > 0 && !isSearching && (
                            <ChipSelector
                                label="Show"
                                options={filters.map(toFilterOption)}
                                value={filter.value}
                                onChange={setFilterName}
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
    empty: { gap: spacing.md, paddingTop: spacing.md },
});

export default DashboardScreen;
