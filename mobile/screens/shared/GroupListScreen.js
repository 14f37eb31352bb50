import { useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import GroupSection from '../../components/communities/GroupSection';
import NoGroupsState from '../../components/communities/NoGroupsState';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { useListCommunitiesQuery } from '../../src/store/communities/queries';

const SAFETY_LINKS = {
    coach: {
        title: 'Reports',
        subtitle: 'Hidden and reported posts',
        icon: 'flag-outline',
        route: 'ReportReview',
    },
    client: { title: 'Blocked members', icon: 'ban-outline', route: 'BlockedMembers' },
};

const GroupListScreen = ({ navigation }) => {
    const role = useSelector(selectUser)?.role ?? 'client';
    const query = useListCommunitiesQuery();
    const refresh = useRefresh(query.refetch);
    const { icon, route, ...linkTexts } = SAFETY_LINKS[role];

    return (
        <Screen>
            <StackHeader title="Groups" />
            <ScreenScrollView refresh={refresh}>
                <OfflineBanner message="Changing groups needs a connection." />
                <QueryContent query={query}>
                    {communities => (
                        <>
                            {communities.length === 0 && <NoGroupsState />}
                            <GroupSection
                                title="Your groups"
                                communities={communities.filter(group => group.isMember)}
                            />
                            <GroupSection
                                title="Open to join"
                                communities={communities.filter(group => !group.isMember)}
                            />
                        </>
                    )}
                </QueryContent>
                <SectionHeader title="Safety" />
                <ListCard>
                    <ListRow
                        {...linkTexts}
                        leading={<IconTile icon={icon} tone="neutral" />}
                        onPress={() => navigation.navigate(route)}
                    />
                </ListCard>
            </ScreenScrollView>
            {role === 'coach' && (
                <ActionFooter>
                    <Button
                        label="New group"
                        icon="add"
                        isFlexible
                        onPress={() => navigation.navigate('GroupForm')}
                    />
                </ActionFooter>
            )}
        </Screen>
    );
};

export default GroupListScreen;
