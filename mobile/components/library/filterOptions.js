import { EQUIPMENT_TYPES } from '@matside/domain/library';
import { NO_EQUIPMENT, OWNED_EQUIPMENT } from '@matside/domain/librarySearch';
import { capitalizeFirst } from '../../src/utils/format';

export const toOptions = values => values.map(value => ({ value, label: capitalizeFirst(value) }));

/** "What I have" appears once the user has listed their equipment in Settings. */
export const listEquipmentOptions = ownedEquipment => [
    { value: null, label: 'Any equipment' },
    { value: NO_EQUIPMENT, label: 'No equipment' },
    ...(ownedEquipment.length > 0 ? [{ value: OWNED_EQUIPMENT, label: 'What I have' }] : []),
    ...toOptions(EQUIPMENT_TYPES),
];

export const getOptionLabel = (options, value) => options.find(option => option.value === value)?.label;

/** "Kettlebell", "Dumbbells, Chair" or "Bodyweight". */
export const formatEquipment = equipment => equipment.map(capitalizeFirst).join(', ') || 'Bodyweight';
