import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import HistoryTab from '../../components/history/HistoryTab';
import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import PlansTab from '../../components/plans/PlansTab';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import SnapshotContent from '../../components/SnapshotContent';
import TopBar from '../../components/TopBar';
import { selectHasSnapshot } from '../../src/store/records';
import { spacing } from '../../src/theme';

const SECTIONS = [
    { value: 'plans', label: 'Plans' },
    { value: 'exercises', label: 'Exercises' },
    { value: 'history', label: 'History' },
];

const SectionContent = memo(({ section }) => {
    const navigation = useNavigation();
    const hasSnapshot = useSelector(selectHasSnapshot);
    if (!hasSnapshot) {
        return (
            <ScreenScrollView>
                <SnapshotContent />
            </ScreenScrollView>
        );
    }
    if (section === 'exercises') {
        return (
            <ExerciseBrowser
                onSelect={({ id }) => navigation.navigate('ExerciseDetail', { exerciseId: id })}
            />
        );
    }
    return section === 'history' ? <HistoryTab /> : <PlansTab />;
});

const TrainScreen = ({ navigation, route }) => {
    const section = route.params?.section ?? 'plans';
    // The header answers a tap first; the section renders after it.
    const renderedSection = useDeferredValue(section);

    return (
        <Screen>
            <TopBar title="Train" />
            <SegmentedControl
                options={SECTIONS}
                value={section}
                onChange={value => navigation.setParams({ section: value })}
                style={styles.sections}
            />
            <SectionContent section={renderedSection} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    sections: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});

export default TrainScreen;
