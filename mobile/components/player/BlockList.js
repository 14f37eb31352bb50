import { formatQuantity } from '@matside/domain/units';
import { groupBlockIndexes } from '@matside/domain/workouts';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectExercisesById } from '../../src/store/training/selectors';
import { joinDetails } from '../../src/utils/format';
import { formatBlockTarget } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Pill from '../Pill';
import Row from '../Row';

/** The blocks of a workout, in order. */
const BlockList = ({ blocks }) => {
    const navigation = useNavigation();
    const units = useSelector(selectUnits);
    const exercisesById = useSelector(selectExercisesById);
    const circuitIndexes = groupBlockIndexes(blocks)
        .filter(group => group.length > 1)
        .flat();
    return (
        <ListCard>
            {blocks.map((block, index) => (
                <ListRow
                    key={index}
                    title={exercisesById[block.exerciseId]?.name ?? 'Exercise'}
                    titleAccessory={
                        <Row gap={4}>
                            {block.isWarmUp && <Pill label="Warm-up" tone="warning" />}
                            {circuitIndexes.includes(index) && (
                                <Pill label="Circuit" icon="repeat" tone="primary" />
                            )}
                            {block.format === 'emom' && <Pill label="EMOM" tone="accent" />}
                        </Row>
                    }
                    subtitle={joinDetails(
                        formatBlockTarget(block),
                        block.weightKg && formatQuantity(block.weightKg, 'mass', units),
                    )}
                    leading={<ExerciseThumbnail exerciseId={block.exerciseId} />}
                    onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: block.exerciseId })}
                >
                    {Boolean(block.notes) && (
                        <AppText variant="small" color="accent">
                            {block.notes}
                        </AppText>
                    )}
                </ListRow>
            ))}
        </ListCard>
    );
};

export default BlockList;
