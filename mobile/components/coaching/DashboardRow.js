import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AttentionRow from './AttentionRow';
import CardSegment from './CardSegment';
import DashboardHeading from './DashboardHeading';
import OnTrackRow from './OnTrackRow';
import PracticeStats from './PracticeStats';

/** Renders a row of buildDashboardRows. */
const DashboardRow = ({ row, now }) => {
    const navigation = useNavigation();
    if (row.type === 'header') {
        return <DashboardHeading {...row.header} />;
    }
    if (row.type === 'stats') {
        return <PracticeStats clients={row.clients} style={styles.stats} />;
    }
    const ClientRow = row.type === 'attention' ? AttentionRow : OnTrackRow;
    return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <ClientRow
                client={row.client}
                now={now}
                onPress={() => navigation.navigate('ClientDetail', { clientId: row.client.id })}
            />
        </CardSegment>
    );
};

const styles = StyleSheet.create({
    stats: { marginTop: spacing.md },
});

export default memo(DashboardRow);
