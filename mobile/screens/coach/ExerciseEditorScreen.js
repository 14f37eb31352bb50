import { EQUIPMENT_TYPES, EXERCISE_CATEGORIES, validateExercise } from '@matside/domain/library';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ChipsField from '../../components/builder/ChipsField';
import EditorFooter from '../../components/builder/EditorFooter';
import VideoField from '../../components/builder/VideoField';
import FieldFrame from '../../components/FieldFrame';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useContentSave from '../../src/hooks/useContentSave';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import useVideoUpload, { checkUploadFinished } from '../../src/hooks/useVideoUpload';
import { selectMuscleNames } from '../../src/store/builder/selectors';
import { selectExerciseById } from '../../src/store/training/selectors';
import { spacing } from '../../src/theme';
import { toExerciseDraft } from '../../src/utils/builderDrafts';
import { capitalizeFirst } from '../../src/utils/format';

const CATEGORY_OPTIONS = EXERCISE_CATEGORIES.map(value => ({ value, label: capitalizeFirst(value) }));
const MEASURE_OPTIONS = [
    { value: false, label: 'Reps' },
    { value: true, label: 'Time' },
];

const ExerciseEditorScreen = ({ route }) => {
    const { exerciseId, copyOfId } = route.params ?? {};
    const source = useSelector(state => selectExerciseById(state, exerciseId ?? copyOfId));
    const muscleNames = useSelector(selectMuscleNames);
    const saveExercise = useContentSave('exercises', exerciseId);
    const showSnackbar = useSnackbar();
    const [initialValues] = useState(() => toExerciseDraft(source, Boolean(copyOfId)));

    const upload = useVideoUpload(key => form.setValue('videoKey', key));
    const form = useFormState({
        initialValues,
        validate: exercise => ({ ...validateExercise(exercise), videoKey: checkUploadFinished(upload) }),
        onSubmit: async exercise => {
            await saveExercise(exercise);
            leave();
            showSnackbar('Exercise saved');
        },
    });
    const leave = useLeaveGuard(form.isDirty || upload.status !== 'idle');

    return (
        <Screen>
            <StackHeader title={exerciseId ? 'Edit exercise' : 'New exercise'} />
            <ScreenScrollView contentStyle={styles.content}>
                <TextField label="Name" placeholder="Goblet squat" {...form.getFieldProps('name')} />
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
                    hint="Shown during every set."
                    {...form.getFieldProps('formCue')}
                />
                <ChipsField
                    label="Equipment"
                    options={EQUIPMENT_TYPES}
                    {...form.getFieldProps('equipment')}
                />
                <ChipsField label="Muscles" options={muscleNames} {...form.getFieldProps('muscles')} />
            </ScreenScrollView>
            <EditorFooter form={form} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.lg },
});

export default ExerciseEditorScreen;
