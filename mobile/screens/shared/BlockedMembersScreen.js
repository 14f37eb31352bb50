import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import UserAvatar from '../../components/UserAvatar';
import { unblockMember } from '../../src/api/communities';
import useCommunityAction from '../../src/hooks/useCommunityAction';
import useRefresh from '../../src/hooks/useRefresh';
import { useListBlockedMembersQuery } from '../../src/store/communities/queries';

const BlockedMemberRow = ({ id, displayName }) => {
    const runAction = useCommunityAction();
    const handleUnblock = () =>
        runAction({ sendRequest: () => unblockMember(id), successMessage: `${displayName} is unblocked` });
    return (
        <ListRow
            title={displayName}
            leading={<UserAvatar name={displayName} />}
            action={
                <Button
                    label="Unblock"
                    aria-label={`Unblock ${displayName}`}
                    variant="secondary"
                    isCompact
                    onPress={handleUnblock}
                />
            }
        />
    );
};

const renderMembers = members =>
    members.length === 0 ? (
        <EmptyState
            icon="shield-checkmark-outline"
            title="No one is blocked"
            message="To block a member, open the menu on one of their posts or comments."
        />
    ) : (
        <>
            <ListCard>
                {members.map(member => (
                    <BlockedMemberRow key={member.id} {...member} />
                ))}
            </ListCard>
            <Notice
                tone="neutral"
                icon="information-circle-outline"
                message="You don’t see each other’s posts or comments. They aren’t told that you blocked them."
            />
        </>
    );

const BlockedMembersScreen = () => {
    const query = useListBlockedMembersQuery();
    const refresh = useRefresh(query.refetch);
    return (
        <Screen>
            <StackHeader title="Blocked members" />
            <ScreenScrollView refresh={refresh}>
                <OfflineBanner message="Unblocking needs a connection." />
                <QueryContent query={query}>{renderMembers}</QueryContent>
            </ScreenScrollView>
        </Screen>
    );
};

export default BlockedMembersScreen;
