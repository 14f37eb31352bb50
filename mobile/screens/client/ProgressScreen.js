import { StyleSheet } from 'react-native';
import BadgesTab from '../../components/badges/BadgesTab';
import GoalsTab from '../../components/progress/goals/GoalsTab';
import MeasurementsTab from '../../components/progress/measurements/MeasurementsTab';
import PhotosTab from '../../components/progress/photos/PhotosTab';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TopBar from '../../components/TopBar';
import { spacing } from '../../src/theme';

const TABS = [
    { value: 'goals', label: 'Goals', Content: GoalsTab },
    { value: 'measurements', label: 'Measurements', Content: MeasurementsTab },
    { value: 'photos', label: 'Photos', Content: PhotosTab },
    { value: 'badges', label: 'Badges', Content: BadgesTab },
];

/** The route parameter `tab` holds the open tab, so that another screen can link to one. */
const ProgressScreen = ({ route, navigation }) => {
    const { value, Content } = TABS.find(tab => tab.value === route.params?.tab) ?? TABS[0];
    return (
        <Screen>
            <TopBar title="Progress" />
            <SegmentedControl
                options={TABS}
                value={value}
                onChange={tab => navigation.setParams({ tab })}
                style={styles.tabs}
            />
            <Content />
        </Screen>
    );
};

const styles = StyleSheet.create({
    tabs: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});

export default ProgressScreen;
