import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import ClientHabitsTab from '../habits/ClientHabitsTab';
import DailyMetricsCard from '../health/DailyMetricsCard';
import ClientNutritionTab from '../nutrition/ClientNutritionTab';
import ClientPhotosTab from '../progress/ClientPhotosTab';
import ClientProgressTab from '../progress/ClientProgressTab';
import SegmentedControl from '../SegmentedControl';
import ClientLogsTab from './ClientLogsTab';

const ProgressWithMetricsTab = ({ client }) => (
    <>
        <ClientProgressTab client={client} />
        <DailyMetricsCard client={client} />
    </>
);

const TABS = [
    { value: 'logs', label: 'Logs', Content: ClientLogsTab },
    { value: 'nutrition', label: 'Nutrition', Content: ClientNutritionTab },
    { value: 'habits', label: 'Habits', Content: ClientHabitsTab },
    { value: 'progress', label: 'Progress', Content: ProgressWithMetricsTab },
    { value: 'photos', label: 'Photos', Content: ClientPhotosTab },
];

/** Each tab loads its data when it mounts; a new `refreshCount` makes it load again. */
const ClientDetailTabs = ({ client, refreshCount }) => {
    const [tabName, setTabName] = useState('logs');
    const { Content } = TABS.find(tab => tab.value === tabName);
    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.scrollerContent}
            >
                <SegmentedControl options={TABS} value={tabName} onChange={setTabName} style={styles.tabs} />
            </ScrollView>
            <Content key={refreshCount} client={client} onOpenTab={setTabName} />
        </>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
    scrollerContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
    tabs: { flexGrow: 1 },
});

export default memo(ClientDetailTabs);
