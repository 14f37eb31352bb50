import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import BottomSheet from '../BottomSheet';
import ListRow from '../ListRow';

/** One choice among `options` (`{ value, label }`). Choosing closes the sheet. */
const FilterSheet = ({ title, options, value, onChange, onClose }) => (
    <BottomSheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title} style={styles.rows}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <ListRow
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        title={option.label}
                        titleColor={isSelected ? 'primary' : undefined}
                        trailing={isSelected && <AppIcon name="checkmark" color="primary" />}
                        hasChevron={false}
                        onPress={() => {
                            onClose();
                            onChange(option.value);
                        }}
                    />
                );
            })}
        </View>
    </BottomSheet>
);

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg },
});

export default FilterSheet;
