import { useNavigation } from '@react-navigation/native';
import { useListReportedContentQuery } from '../../src/store/communities/queries';
import { formatCount } from '../../src/utils/format';
import Notice from '../Notice';

/** Tells a coach that members have reported something. */
const ReportNotice = () => {
    const navigation = useNavigation();
    const { data } = useListReportedContentQuery();
    const counts = [
        data?.posts.length > 0 && formatCount(data.posts.length, 'post'),
        data?.comments.length > 0 && formatCount(data.comments.length, 'comment'),
    ].filter(Boolean);
    return (
        <Notice
            tone="warning"
            icon="flag-outline"
            message={counts.length > 0 && `Members reported ${counts.join(' and ')}.`}
            action={{ label: 'Review', onPress: () => navigation.navigate('ReportReview') }}
        />
    );
};

export default ReportNotice;
