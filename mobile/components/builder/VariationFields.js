import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectExerciseById } from '../../src/store/training/selectors';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import IconTile from '../IconTile';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import usePickerResult from './usePickerResult';

const VARIATIONS = [
    { field: 'easierExerciseId', label: 'Easier version', icon: 'trending-down-outline', tone: 'success' },
    { field: 'harderExerciseId', label: 'Harder version', icon: 'trending-up-outline', tone: 'warning' },
];

const VariationRow = ({ field, label, icon, tone, form }) => {
    const navigation = useNavigation();
    const exercise = useSelector(state => selectExerciseById(state, form.values[field]));
    const pickerRequest = { routeName: 'ExerciseEditor', target: field };
    const chooseExercise = () => navigation.push('ExercisePicker', { title: label, pickerRequest });

    if (!exercise) {
        return (
            <ListRow title={label} leading={<IconTile icon={icon} tone={tone} />} onPress={chooseExercise} />
        );
    }
    return (
        <ListRow
            title={exercise.name}
            subtitle={label}
            leading={<ExerciseThumbnail exerciseId={exercise.id} />}
            action={
                <IconButton
                    icon="close"
                    label={`Remove the ${label.toLowerCase()}`}
                    color="onSurfaceVariant"
                    onPress={() => form.setValue(field, null)}
                />
            }
            onPress={chooseExercise}
        />
    );
};

/** The links of the exercise `exerciseId` to an easier and a harder exercise. */
const VariationFields = ({ exerciseId, form }) => {
    const showSnackbar = useSnackbar();
    usePickerResult(({ id }, field) =>
        id === exerciseId ? showSnackbar('Choose a different exercise') : form.setValue(field, id),
    );
    return (
        <FieldFrame
            label="Alternatives"
            isOptional
            hint="Clients can swap to these during a workout."
            error={form.errors.easierExerciseId ?? form.errors.harderExerciseId}
        >
            <ListCard>
                {VARIATIONS.map(variation => (
                    <VariationRow key={variation.field} form={form} {...variation} />
                ))}
            </ListCard>
        </FieldFrame>
    );
};

export default VariationFields;
