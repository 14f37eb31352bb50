import { StyleSheet, View } from 'react-native';
import { spacing } from '../src/theme';
import AppIcon from './AppIcon';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/** A sheet that picks one of `options` (`{ value, label }`), and closes with the choice. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => (
    <BottomSheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title} style={styles.rows}>
            {options.map(option => (
                <ListRow
                    key={option.label}
                    role="radio"
                    aria-label={option.label}
                    aria-checked={option.value === value}
                    title={option.label}
                    titleColor={option.value === value ? 'primary' : undefined}
                    trailing={option.value === value && <AppIcon name="checkmark" color="primary" />}
                    hasChevron={false}
                    onPress={() => {
                        onClose();
                        onChange(option.value);
                    }}
                />
            ))}
        </View>
    </BottomSheet>
);

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg },
});

export default OptionSheet;
