import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../../src/theme';
import AppIcon from '../AppIcon';

/** The round plus, or check mark, at the end of a control that adds food. */
const AddMark = ({ isSelected }) => {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.mark, { backgroundColor: isSelected ? colors.primary : colors.primarySoft }]}>
            <AppIcon
                name={isSelected ? 'checkmark' : 'add'}
                size={20}
                color={isSelected ? 'onPrimary' : 'primary'}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    mark: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

export default AddMark;
