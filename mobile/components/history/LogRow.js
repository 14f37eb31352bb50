import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { selectLogBadges, selectLogCoverExerciseId } from '../../src/store/training/logSelectors';
import { spacing } from '../../src/theme';
import { formatCount, formatCalendarDate, joinDetails } from '../../src/utils/format';
import { toWholeMinutes } from '../../src/utils/logFormat';
import IconTile from '../IconTile';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import LogPills from './LogPills';

const LogRow = ({ log }) => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const bestCount = useSelector(state => selectLogBadges(state, log.id).length);
    const exerciseId = useSelector(state => selectLogCoverExerciseId(state, log));
    return (
        <ListRow
            title={log.title}
            subtitle={joinDetails(
                formatCalendarDate(log.date, 'ddd D MMM'),
                `${toWholeMinutes(log.durationSec)} min`,
                log.sets.length > 0 && formatCount(log.sets.length, 'set'),
            )}
            leading={
                exerciseId ? (
                    <ExerciseThumbnail exerciseId={exerciseId} />
                ) : (
                    <View style={styles.icon}>
                        <IconTile icon="pulse" tone="accent" size={44} />
                    </View>
                )
            }
            hasChevron={!isNarrow}
            onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
        >
            <LogPills log={log} bestCount={bestCount} style={styles.pills} />
        </ListRow>
    );
};

const styles = StyleSheet.create({
    icon: { width: 56, alignItems: 'center' },
    pills: { marginTop: spacing.xxs },
});

export default LogRow;
