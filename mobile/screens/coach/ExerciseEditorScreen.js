import { EQUIPMENT_TYPES, EXERCISE_CATEGORIES, validateExercise } from '@matside/domain/library';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ChipsField from '../../components/builder/ChipsField';
import EditorLayout from '../../components/builder/EditorLayout';
import useContentEditor from '../../components/builder/useContentEditor';
import VariationFields from '../../components/builder/VariationFields';
import VideoField from '../../components/builder/VideoField';
import FieldFrame from '../../components/FieldFrame';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import useVideoUpload from '../../src/hooks/useVideoUpload';
import { selectMuscleNames } from '../../src/store/builder/selectors';
import { spacing } from '../../src/theme';
import { toExerciseDraft } from '../../src/utils/builderDrafts';
import { capitalizeFirst } from '../../src/utils/format';

const CATEGORY_OPTIONS = EXERCISE_CATEGORIES.map(value => ({ value, label: capitalizeFirst(value) }));
const MEASURE_OPTIONS = [
    { value: false, label: 'Reps' },
    { value: true, label: 'Time' },
];

const ExerciseEditorScreen = () => {
    const muscleNames = useSelector(selectMuscleNames);
    const upload = useVideoUpload(key => form.setValue('videoKey', key));
    const editor = useContentEditor('exercises', {
        toValues: toExerciseDraft,
        validate: validateExercise,
        upload,
    });
    const { form } = editor;

    return (
        <EditorLayout editor={editor} scrollProps={{ contentStyle: styles.content }}>
            <TextField
                label="Name"
                placeholder="Goblet squat"
                enterKeyHint="done"
                {...form.getFieldProps('name')}
            />
            <VideoField
                label="Video"
                hint={
                    form.values.demonstrationKey
                        ? 'It replaces the animated figure.'
                        : 'A few reps, filmed from the side.'
                }
                upload={upload}
                {...form.getFieldProps('videoKey')}
            />
            <FieldFrame label="Category">
                <SegmentedControl options={CATEGORY_OPTIONS} {...form.getFieldProps('category')} />
            </FieldFrame>
            <FieldFrame label="Measured in">
                <SegmentedControl options={MEASURE_OPTIONS} {...form.getFieldProps('isTimed')} />
            </FieldFrame>
            <TextField
                label="Instructions"
                isOptional
                multiline
                hint="One step per line. Clients read these when the video can’t play."
                {...form.getFieldProps('instructions')}
            />
            <TextField
                label="Form cue"
                isOptional
                placeholder="Keep your heels down"
                enterKeyHint="done"
                hint="Shown during every set."
                {...form.getFieldProps('formCue')}
            />
            <ChipsField label="Equipment" options={EQUIPMENT_TYPES} {...form.getFieldProps('equipment')} />
            <ChipsField label="Muscles" options={muscleNames} {...form.getFieldProps('muscles')} />
            <VariationFields exerciseId={editor.id} form={form} />
        </EditorLayout>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.lg },
});

export default ExerciseEditorScreen;
