import { useSelector } from 'react-redux';
import { selectExercisesById } from '../../src/store/training/selectors';
import { joinDetails } from '../../src/utils/format';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import ExerciseThumbnail from './ExerciseThumbnail';
import { formatEquipment } from './filterOptions';

const ExerciseAlternatives = ({ exercise, onSelect }) => {
    const exercisesById = useSelector(selectExercisesById);
    const links = [
        { label: 'Easier', alternative: exercisesById[exercise.easierExerciseId] },
        { label: 'Harder', alternative: exercisesById[exercise.harderExerciseId] },
    ].filter(({ alternative }) => alternative && !alternative.isArchived);
    if (links.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Alternatives" />
            <ListCard>
                {links.map(({ label, alternative }) => (
                    <ListRow
                        key={label}
                        title={alternative.name}
                        subtitle={joinDetails(label, formatEquipment(alternative.equipment))}
                        leading={<ExerciseThumbnail exerciseId={alternative.id} />}
                        onPress={() => onSelect(alternative)}
                    />
                ))}
            </ListCard>
        </>
    );
};

export default ExerciseAlternatives;
