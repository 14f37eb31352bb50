import { HIDING_REPORT_COUNT } from '@matside/domain/communities';
import ReportedContentCard from '../../components/communities/ReportedContentCard';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { useListCommunitiesQuery, useListReportedContentQuery } from '../../src/store/communities/queries';

const ReportSection = ({ title, contents }) => {
    const { data: communities = [] } = useListCommunitiesQuery();
    return (
        contents.length > 0 && (
            <>
                <SectionHeader title={title} />
                {contents.map(content => (
                    <ReportedContentCard
                        key={content.id}
                        content={content}
                        communityName={communities.find(({ id }) => id === content.communityId)?.name}
                    />
                ))}
            </>
        )
    );
};

const renderReports = ({ posts, comments }) =>
    posts.length + comments.length === 0 ? (
        <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title="Nothing to review"
            message={`What members report shows up here. After ${HIDING_REPORT_COUNT} reports it’s hidden until you decide.`}
        />
    ) : (
        <>
            <ReportSection title="Posts" contents={posts} />
            <ReportSection title="Comments" contents={comments} />
        </>
    );

const ReportReviewScreen = () => {
    const query = useListReportedContentQuery();
    return (
        <Screen>
            <StackHeader title="Reports" />
            <ScreenScrollView refresh={useRefresh(query.refetch)}>
                <OfflineBanner message="Reviewing needs a connection." />
                <QueryContent query={query}>{renderReports}</QueryContent>
            </ScreenScrollView>
        </Screen>
    );
};

export default ReportReviewScreen;
