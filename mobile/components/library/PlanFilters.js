import { PLAN_GOALS, PLAN_LEVELS } from '@matside/domain/library';
import { useState } from 'react';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';
import Row from '../Row';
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
            <Row isWrapping>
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
            </Row>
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

export default PlanFilters;
