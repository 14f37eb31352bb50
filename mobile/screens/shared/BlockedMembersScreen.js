import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import UserAvatar from '../../components/UserAvatar';
import { unblockMember } from '../../src/api/communities';
import useCommunityAction from '../../src/hooks/useCommunityAction';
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

const BlockedMembersScreen = () => (
    <Screen>
        <StackHeader title="Blocked members" />
        <ScreenScrollView>
            <QueryContent query={useListBlockedMembersQuery()}>{renderMembers}</QueryContent>
        </ScreenScrollView>
    </Screen>
);

export default BlockedMembersScreen;
