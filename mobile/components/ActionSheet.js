import { StyleSheet, View } from 'react-native';
import { spacing } from '../src/theme';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import IconTile from './IconTile';
import ListRow from './ListRow';

/** A menu. An action is `{ label, description, icon, isDestructive, onPress }`; falsy entries are left out. */
const ActionSheet = ({ title, message, actions, onClose }) => (
    <BottomSheet title={title} onClose={onClose}>
        {Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
        <View style={styles.rows}>
            {actions.filter(Boolean).map(({ label, description, icon, isDestructive, onPress }) => (
                <ListRow
                    key={label}
                    title={label}
                    titleColor={isDestructive ? 'danger' : undefined}
                    subtitle={description}
                    leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
                    hasChevron={false}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                />
            ))}
        </View>
    </BottomSheet>
);

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg },
});

export default ActionSheet;
