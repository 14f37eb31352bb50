import { useDispatch, useSelector } from 'react-redux';
import FeedSkeleton from '../../components/communities/FeedSkeleton';
import GroupFeed from '../../components/communities/GroupFeed';
import GroupSection from '../../components/communities/GroupSection';
import GroupSelector from '../../components/communities/GroupSelector';
import NoGroupsState from '../../components/communities/NoGroupsState';
import ReportNotice from '../../components/communities/ReportNotice';
import FailedWriteList from '../../components/FailedWriteList';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import TopBar from '../../components/TopBar';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { refetchCommunities, useListCommunitiesQuery } from '../../src/store/communities/queries';
import { COMMUNITY_WRITE_TYPES, selectSelectedCommunityId } from '../../src/store/communities/selectors';

const CommunityContent = () => {
    const dispatch = useDispatch();
    const isCoach = useSelector(selectUser)?.role === 'coach';
    const selectedId = useSelector(selectSelectedCommunityId);
    const query = useListCommunitiesQuery();
    const refresh = useRefresh(() => dispatch(refetchCommunities()));
    const joinedCommunities = (query.data ?? []).filter(({ isMember }) => isMember);
    const community = joinedCommunities.find(({ id }) => id === selectedId) ?? joinedCommunities[0];

    const notices = (
        <>
            <OfflineBanner message="Posts and comments send when you’re back." />
            <FailedWriteList types={COMMUNITY_WRITE_TYPES} />
            {isCoach && <ReportNotice />}
        </>
    );

    return community ? (
        <>
            <GroupSelector communities={joinedCommunities} selectedId={community.id} />
            <GroupFeed key={community.id} community={community} notices={notices} refresh={refresh} />
        </>
    ) : (
        <ScreenScrollView refresh={refresh}>
            {notices}
            <QueryContent query={query} skeleton={<FeedSkeleton />}>
                {openCommunities => (
                    <>
                        <NoGroupsState hasOpenGroups={openCommunities.length > 0} />
                        <GroupSection title="Open to join" communities={openCommunities} />
                    </>
                )}
            </QueryContent>
        </ScreenScrollView>
    );
};

const CommunityScreen = () => (
    <Screen>
        <TopBar title="Community" />
        <CommunityContent />
    </Screen>
);

export default CommunityScreen;
