import { useState } from 'react';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import MessageUserButton from '../../components/chat/MessageUserButton';
import ClientMenuButton from '../../components/coaching/ClientMenuButton';
import ClientSummaryHeader from '../../components/coaching/ClientSummaryHeader';
import ClientDetailTabs from '../../components/coaching/ClientDetailTabs';
import QueryOfflineBanner from '../../components/coaching/QueryOfflineBanner';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import StackHeader from '../../components/StackHeader';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import useNotificationReceipt from '../../src/hooks/useNotificationReceipt';
import useRefresh from '../../src/hooks/useRefresh';
import { useClientDetailQuery } from '../../src/store/coaching/clientQueries';
import { getFirstName } from '../../src/utils/clientFormat';

// Past this offset the name in the profile has scrolled away, and the header shows it.
const PROFILE_NAME_OFFSET = 56;

const ClientDetailScreen = ({ navigation, route }) => {
    const { clientId } = route.params;
    const query = useRefetchOnReturn(useClientDetailQuery(clientId));
    const [refreshCount, setRefreshCount] = useState(0);
    const [isScrolled, setIsScrolled] = useState(false);
    const refresh = useRefresh(() => {
        setRefreshCount(refreshCount + 1);
        return query.refetch();
    });
    useNotificationReceipt(clientId);
    const isDisconnected = query.error?.status === 404;
    const client = isDisconnected ? undefined : query.currentData;
    const openAssignment = routeName => navigation.push(routeName, { clientIds: [clientId] });

    return (
        <Screen>
            <StackHeader
                title={client ? isScrolled && getFirstName(client.displayName) : 'Client'}
                trailing={
                    client && (
                        <>
                            <MessageUserButton userId={clientId} name={client.displayName} />
                            <ClientMenuButton client={client} />
                        </>
                    )
                }
            />
            <ScreenScrollView
                refresh={refresh}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) =>
                    setIsScrolled(nativeEvent.contentOffset.y > PROFILE_NAME_OFFSET)
                }
            >
                <QueryOfflineBanner query={query} />
                {isDisconnected ? (
                    <EmptyState
                        icon="person-remove-outline"
                        tone="neutral"
                        title="No longer your client"
                        message="They can connect again with your code."
                        action={{ label: 'Back to clients', onPress: () => navigation.popToTop() }}
                    />
                ) : (
                    <QueryContent query={query} skeleton={<Skeleton rowCount={6} />}>
                        {() => (
                            <>
                                <ClientSummaryHeader client={client} />
                                <ClientDetailTabs client={client} refreshCount={refreshCount} />
                            </>
                        )}
                    </QueryContent>
                )}
            </ScreenScrollView>
            {client && (
                <ActionFooter>
                    <Button
                        label="Assign habit"
                        variant="secondary"
                        isFlexible
                        onPress={() => openAssignment('AssignHabit')}
                    />
                    <Button label="Assign plan" isFlexible onPress={() => openAssignment('AssignPlan')} />
                </ActionFooter>
            )}
        </Screen>
    );
};

export default ClientDetailScreen;
