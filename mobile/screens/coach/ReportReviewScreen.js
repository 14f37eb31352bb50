import { HIDING_REPORT_COUNT } from '@matside/domain/communities';
import FeedSkeleton from '../../components/communities/FeedSkeleton';
import ReportedContentCard from '../../components/communities/ReportedContentCard';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { useListCommunitiesQuery, useListReportedContentQuery } from '../../src/store/communities/queries';

const renderEmptyState = () => (
    <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title="Nothing to review"
        message={`What members report shows up here. After ${HIDING_REPORT_COUNT} reports it’s hidden until you decide.`}
    />
);

const ReportReviewScreen = () => {
    const query = useListReportedContentQuery();
    const refresh = useRefresh(query.refetch);
    const { data: communities = [] } = useListCommunitiesQuery();
    const { posts = [], comments = [] } = query.currentData ?? {};

    const renderReport = ({ item }) => (
        <ReportedContentCard
            content={item}
            communityName={communities.find(({ id }) => id === item.communityId)?.name}
        />
    );

    return (
        <Screen>
            <StackHeader title="Reports" />
            <ScreenList
                refresh={refresh}
                data={[...posts, ...comments]}
                renderItem={renderReport}
                ListHeaderComponent={<OfflineBanner message="Reviewing needs a connection." />}
                ListEmptyComponent={
                    <QueryContent query={query} skeleton={<FeedSkeleton />}>
                        {renderEmptyState}
                    </QueryContent>
                }
            />
        </Screen>
    );
};

export default ReportReviewScreen;
