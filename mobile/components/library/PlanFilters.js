import { PLAN_GOALS, PLAN_LEVELS } from '@matside/domain/library';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';
import { getOptionLabel, listEquipmentOptions, toOptions } from './filterOptions';

const MINUTE_OPTIONS = [20, 25, 30, 45].map(minutes => ({ value: minutes, label: `Up to ${minutes} min` }));

const listFacets = ownedEquipment => [
    { field: 'goal', title: 'Goal', options: [{ value: null, label: 'Any goal' }, ...toOptions(PLAN_GOALS)] },
    {
        field: 'level',
        title: 'Level',
        options: [{ value: null, label: 'Any level' }, ...toOptions(PLAN_LEVELS)],
    },
    {
        field: 'maxMinutes',
        title: 'Minutes',
        options: [{ value: null, label: 'Any length' }, ...MINUTE_OPTIONS],
    },
    { field: 'equipment', title: 'Equipment', options: listEquipmentOptions(ownedEquipment) },
];

/** A chip per filter, which opens its options. `onChange` receives the changed field of `filters`. */
const PlanFilters = ({ filters, ownedEquipment, onChange }) => {
    const [openFacet, setOpenFacet] = useState(null);
    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.chips}
            >
                {listFacets(ownedEquipment).map(facet => {
                    const value = filters[facet.field];
                    return (
                        <Chip
                            key={facet.field}
                            role="button"
                            label={value === null ? facet.title : getOptionLabel(facet.options, value)}
                            isSelected={value !== null}
                            onPress={() => setOpenFacet(facet)}
                        />
                    );
                })}
            </ScrollView>
            {openFacet && (
                <OptionSheet
                    title={openFacet.title}
                    options={openFacet.options}
                    value={filters[openFacet.field]}
                    onChange={value => onChange({ [openFacet.field]: value })}
                    onClose={() => setOpenFacet(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default PlanFilters;
