import { groupSets, summarizeSets } from '../../src/utils/logFormat';
import AppIcon from '../AppIcon';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Pill from '../Pill';

/** One row per exercise of a log, marked where it earned one of `badges`. */
const SummaryExerciseList = ({ log, badges, units }) => (
    <ListCard>
        {groupSets(log.sets.map(({ blockIndex, ...set }) => set)).map(
            ({ exerciseId, exerciseName, sets }) => (
                <ListRow
                    key={exerciseId}
                    title={exerciseName}
                    subtitle={summarizeSets(sets, units)}
                    leading={<ExerciseThumbnail exerciseId={exerciseId} />}
                    trailing={
                        badges.some(badge => badge.refId === exerciseId) ? (
                            <Pill label="Best" icon="trophy" tone="primary" />
                        ) : (
                            <AppIcon name="checkmark" size={20} color="success" />
                        )
                    }
                />
            ),
        )}
    </ListCard>
);

export default SummaryExerciseList;
