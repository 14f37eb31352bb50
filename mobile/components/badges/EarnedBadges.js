import { useState } from 'react';
import { getBadgeKey } from '../../src/store/progress/badgeSelectors';
import { formatShortDate, joinDetails } from '../../src/utils/format';
import SectionHeader from '../SectionHeader';
import BadgeGrid, { BadgeTile } from './BadgeGrid';
import { describeBadge, describePreviousBest, formatBadgeValue, getBadgeName } from './badgeText';
import MilestoneSheet from './MilestoneSheet';

const INITIAL_COUNT = 3;
const COUNT_INCREMENT = 30;

/** The first few of `badges`, with a link to more. A badge opens its details. */
const EarnedBadges = ({ title, badges, units, today }) => {
    const [shownCount, setShownCount] = useState(INITIAL_COUNT);
    const [openBadge, setOpenBadge] = useState(null);
    const nextCount = shownCount + COUNT_INCREMENT;
    const action =
        badges.length > shownCount
            ? {
                  label: badges.length > nextCount ? 'See more' : `See all ${badges.length}`,
                  onPress: () => setShownCount(nextCount),
              }
            : { label: 'See fewer', onPress: () => setShownCount(INITIAL_COUNT) };

    return (
        <>
            <SectionHeader title={title} action={badges.length > INITIAL_COUNT && action} />
            <BadgeGrid>
                {badges.slice(0, shownCount).map(badge => (
                    <BadgeTile
                        key={getBadgeKey(badge)}
                        kind={badge.kind}
                        title={badge.title}
                        detail={joinDetails(
                            formatBadgeValue(badge, units),
                            formatShortDate(badge.date, today),
                        )}
                        label={`${getBadgeName(badge)}: ${describeBadge(badge, units)}`}
                        onPress={() => setOpenBadge(badge)}
                    />
                ))}
            </BadgeGrid>
            {openBadge && (
                <MilestoneSheet
                    title={getBadgeName(openBadge)}
                    kind={openBadge.kind}
                    name={describeBadge(openBadge, units)}
                    message={joinDetails(
                        describePreviousBest(openBadge, units),
                        `Earned ${formatShortDate(openBadge.date, today)}`,
                    )}
                    onClose={() => setOpenBadge(null)}
                />
            )}
        </>
    );
};

export default EarnedBadges;
