import { listTrends } from '@matside/domain/exerciseHistory';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useExerciseHistory from '../../src/hooks/useExerciseHistory';
import { selectUnits } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { formatDay, joinDetails } from '../../src/utils/format';
import { formatSet } from '../../src/utils/trainingFormat';
import EmptyState from '../EmptyState';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import ExerciseTrend from './ExerciseTrend';

const LISTED_PERFORMANCE_COUNT = 5;

const ExerciseHistory = ({ exerciseId }) => {
    const navigation = useNavigation();
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const { performances, query } = useExerciseHistory(exerciseId);
    const trends = useMemo(() => listTrends(performances), [performances]);

    // The snapshot holds the last performance of every exercise, so an empty list needs no request.
    if (performances.length === 0) {
        return (
            <>
                <SectionHeader title="Your history" />
                <EmptyState
                    icon="trending-up-outline"
                    title="Nothing logged yet"
                    message="Log this exercise in a workout, and your bests and progress appear here."
                />
            </>
        );
    }
    return (
        <>
            <SectionHeader title="Your history" />
            {query.isError && !query.currentData && (
                <Notice
                    tone="warning"
                    icon="cloud-offline-outline"
                    message="Showing what’s saved on this phone."
                    action={{ label: 'Try again', onPress: query.refetch }}
                />
            )}
            {trends.length > 0 && <ExerciseTrend trends={trends} />}
            <ListCard>
                {performances.slice(0, LISTED_PERFORMANCE_COUNT).map(({ logId, date, sets }) => (
                    <ListRow
                        key={logId}
                        title={formatDay(date, today)}
                        subtitle={joinDetails(...sets.map(set => formatSet(set, units)))}
                        onPress={() => navigation.navigate('LogDetail', { logId })}
                    />
                ))}
            </ListCard>
        </>
    );
};

export default ExerciseHistory;
