import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import SectionHeader from '../SectionHeader';

/** The heading of a section of the dashboard. `bulkAction` applies to `clientIds`. */
const DashboardHeading = ({ title, aside, bulkAction, clientIds }) => {
    const navigation = useNavigation();
    const action = bulkAction && {
        label: bulkAction.label,
        onPress: () => navigation.navigate(bulkAction.routeName, { clientIds }),
    };
    return (
        <View style={styles.heading}>
            <SectionHeader title={title} aside={aside} action={action} />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default DashboardHeading;
