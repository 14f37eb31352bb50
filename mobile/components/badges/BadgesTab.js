import { useSelector } from 'react-redux';
import useRecordRange from '../../src/hooks/useRecordRange';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { selectEarnedBadges } from '../../src/store/progress/badgeSelectors';
import { badges as badgeCollection } from '../../src/store/training/collections';
import HistoryEmptyState from '../progress/HistoryEmptyState';
import HistoryNotice from '../progress/HistoryNotice';
import TabBody from '../progress/TabBody';
import EarnedBadges from './EarnedBadges';
import LatestBadgeCard from './LatestBadgeCard';
import UpcomingBadges from './UpcomingBadges';

const BadgesTab = () => {
    const badges = useSelector(selectEarnedBadges);
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const history = useRecordRange(badgeCollection, {});

    return (
        <TabBody onRefresh={history.reload}>
            <HistoryNotice history={history} />
            {badges.length === 0 ? (
                <HistoryEmptyState
                    history={history}
                    icon="trophy-outline"
                    title="No badges yet"
                    message="Beat a personal best or keep a habit for 7 days to earn your first."
                />
            ) : (
                <>
                    <LatestBadgeCard badge={badges[0]} units={units} today={today} />
                    <EarnedBadges title="Earned" badges={badges} units={units} today={today} />
                </>
            )}
            <UpcomingBadges />
        </TabBody>
    );
};

export default BadgesTab;
