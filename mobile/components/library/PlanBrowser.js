import { filterPlanSummaries } from '@matside/domain/librarySearch';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { selectBrowsablePlanSummaries } from '../../src/store/library/selectors';
import { spacing } from '../../src/theme';
import { capitalizeFirst, joinDetails } from '../../src/utils/format';
import EmptyState from '../EmptyState';
import PlanCard from '../plans/PlanCard';
import ScreenList from '../ScreenList';
import SectionHeader from '../SectionHeader';
import PlanFilters from './PlanFilters';

const NO_FILTERS = { goal: null, level: null, maxMinutes: null, equipment: null };

// The cards that fit on screen, without and with a started or assigned plan above them.
const INITIAL_CARD_COUNTS = { alone: 6, belowPlan: 3 };

const SummaryCard = memo(({ plan, minutes }) => {
    const navigation = useNavigation();
    return (
        <PlanCard
            plan={plan}
            pill={{ label: joinDetails(capitalizeFirst(plan.level), `${minutes} min`) }}
            onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
    );
});

/** A screen body: `header`, the plans to start except `excludedPlanIds`, and the keyed elements `lastRows`. */
const PlanBrowser = ({ excludedPlanIds, header, lastRows }) => {
    const ownedEquipment = useSelector(state => selectUser(state).equipment);
    const summaries = useSelector(selectBrowsablePlanSummaries).filter(
        ({ plan }) => !excludedPlanIds.includes(plan.id),
    );
    const [filters, setFilters] = useState(NO_FILTERS);
    const hasPlans = summaries.length > 0;
    const isFiltered = Object.values(filters).some(Boolean);
    const clearFilters = () => setFilters(NO_FILTERS);

    const filterSection = (
        <>
            <SectionHeader
                title="Browse plans"
                action={isFiltered && { label: 'Clear', onPress: clearFilters }}
            />
            <PlanFilters
                filters={filters}
                ownedEquipment={ownedEquipment}
                onChange={changes => setFilters({ ...filters, ...changes })}
            />
        </>
    );

    const emptyState = (
        <EmptyState
            key="empty"
            icon="options-outline"
            title="No plans match"
            message="Try fewer filters."
            action={{ label: 'Show all plans', variant: 'secondary', onPress: clearFilters }}
        />
    );

    const cards = filterPlanSummaries(summaries, { ...filters, ownedEquipment }).map(({ plan, minutes }) => (
        <SummaryCard key={plan.id} plan={plan} minutes={minutes} />
    ));
    const planRows = hasPlans && cards.length === 0 ? [emptyState] : cards;

    return (
        <ScreenList
            refresh={useRefresh()}
            data={[...planRows, ...lastRows]}
            renderItem={({ item }) => item}
            initialNumToRender={INITIAL_CARD_COUNTS[excludedPlanIds.length > 0 ? 'belowPlan' : 'alone']}
            ListHeaderComponent={
                <>
                    {header}
                    {hasPlans && filterSection}
                </>
            }
            ListHeaderComponentStyle={styles.header}
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
});

export default PlanBrowser;
