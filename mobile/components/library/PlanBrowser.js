import { filterPlanSummaries } from '@matside/domain/librarySearch';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { selectBrowsablePlanSummaries } from '../../src/store/library/selectors';
import { capitalizeFirst, joinDetails } from '../../src/utils/format';
import EmptyState from '../EmptyState';
import PlanCard from '../plans/PlanCard';
import SectionHeader from '../SectionHeader';
import PlanFilters from './PlanFilters';

const NO_FILTERS = { goal: null, level: null, maxMinutes: null, equipment: null };

/** The section of plans that a client can start, without those in `excludedPlanIds`. */
const PlanBrowser = ({ excludedPlanIds = [] }) => {
    const navigation = useNavigation();
    const ownedEquipment = useSelector(state => selectUser(state).equipment);
    const summaries = useSelector(selectBrowsablePlanSummaries).filter(
        ({ plan }) => !excludedPlanIds.includes(plan.id),
    );
    const [filters, setFilters] = useState(NO_FILTERS);
    const matches = filterPlanSummaries(summaries, { ...filters, ownedEquipment });
    const isFiltered = Object.values(filters).some(Boolean);
    const clearFilters = () => setFilters(NO_FILTERS);

    if (summaries.length === 0) {
        return null;
    }
    return (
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
            {matches.map(({ plan, minutes }) => (
                <PlanCard
                    key={plan.id}
                    plan={plan}
                    pill={{ label: joinDetails(capitalizeFirst(plan.level), `${minutes} min`) }}
                    onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
                />
            ))}
            {matches.length === 0 && (
                <EmptyState
                    icon="options-outline"
                    title="No plans match"
                    message="Try fewer filters."
                    action={{ label: 'Show all plans', variant: 'secondary', onPress: clearFilters }}
                />
            )}
        </>
    );
};

export default PlanBrowser;
