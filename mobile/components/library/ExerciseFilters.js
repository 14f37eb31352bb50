import { EXERCISE_CATEGORIES } from '@matside/domain/library';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../src/theme';
import { formatCount, joinDetails } from '../../src/utils/format';
import AppText from '../AppText';
import ChipSelector from '../ChipSelector';
import IconButton from '../IconButton';
import LinkButton from '../LinkButton';
import OptionSheet from '../OptionSheet';
import Row from '../Row';
import SearchField from '../SearchField';
import { getOptionLabel, listEquipmentOptions, toOptions } from './filterOptions';

const CATEGORY_OPTIONS = [{ value: null, label: 'All' }, ...toOptions(EXERCISE_CATEGORIES)];

const CategoryChips = memo(({ value, onChange }) => (
    <ChipSelector
        label="Category"
        options={CATEGORY_OPTIONS}
        value={value}
        onChange={category => onChange({ category })}
    />
));

/** `onChange` receives the changed fields of `filters`. */
const ExerciseFilters = ({ filters, ownedEquipment, resultCount, onChange }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const equipmentOptions = listEquipmentOptions(ownedEquipment);
    const hasEquipmentFilter = filters.equipment !== null;

    return (
        <>
            <Row>
                <View style={styles.flexible}>
                    <SearchField
                        placeholder="Search exercises"
                        value={filters.query}
                        onChange={query => onChange({ query })}
                    />
                </View>
                <IconButton
                    icon="options-outline"
                    label="Filter by equipment"
                    color={hasEquipmentFilter ? 'onPrimary' : 'primary'}
                    fill={hasEquipmentFilter ? 'primary' : 'primarySoft'}
                    iconSize={22}
                    onPress={() => setIsSheetOpen(true)}
                    style={styles.filterButton}
                />
            </Row>
            <CategoryChips value={filters.category} onChange={onChange} />
            {hasEquipmentFilter && (
                <Row style={styles.summary}>
                    <AppText
                        variant="small"
                        color="onSurfaceVariant"
                        aria-live="polite"
                        style={styles.flexible}
                    >
                        {joinDetails(
                            getOptionLabel(equipmentOptions, filters.equipment),
                            formatCount(resultCount, 'exercise'),
                        )}
                    </AppText>
                    <LinkButton label="Clear" onPress={() => onChange({ equipment: null })} />
                </Row>
            )}
            {isSheetOpen && (
                <OptionSheet
                    title="Equipment"
                    options={equipmentOptions}
                    value={filters.equipment}
                    onChange={equipment => onChange({ equipment })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    flexible: { flex: 1 },
    filterButton: { borderRadius: radii.input },
    summary: { marginVertical: spacing.xxs },
});

export default ExerciseFilters;
