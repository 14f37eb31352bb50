import { MAX_BLOCK_COUNT, validateWorkout } from '@matside/domain/library';
import { estimateMinutes } from '@matside/domain/workouts';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import BlockList from '../../components/builder/BlockList';
import BlockMenu from '../../components/builder/BlockMenu';
import EditorFooter from '../../components/builder/EditorFooter';
import TitleField from '../../components/builder/TitleField';
import useAutoScroll from '../../components/builder/useAutoScroll';
import useBlockActions from '../../components/builder/useBlockActions';
import usePickerResult from '../../components/builder/usePickerResult';
import VideoField from '../../components/builder/VideoField';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useContentSave from '../../src/hooks/useContentSave';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import useVideoUpload, { checkUploadFinished } from '../../src/hooks/useVideoUpload';
import { selectUnits } from '../../src/store/account/selectors';
import { selectWorkoutById } from '../../src/store/training/selectors';
import { parseBlockDraft, toWorkoutDraft } from '../../src/utils/builderDrafts';
import { formatCount } from '../../src/utils/format';

const formatSummary = blocks =>
    blocks.length === 0
        ? 'No blocks yet'
        : `${formatCount(blocks.length, 'block')} · about ${estimateMinutes(blocks)} min`;

// Each block shows its own errors, so the form only says which one to look at.
const validateDraft = (workout, units) => {
    const { title, blocks, ...blockErrors } = validateWorkout(workout, units);
    const invalidIndex = Object.keys(blockErrors)[0]?.split('.')[1];
    return {
        title,
        blocks: blocks ?? (invalidIndex && `Check block ${Number(invalidIndex) + 1}, then save.`),
    };
};

const WorkoutEditorScreen = ({ navigation, route }) => {
    const { workoutId, copyOfId } = route.params ?? {};
    const source = useSelector(state => selectWorkoutById(state, workoutId ?? copyOfId));
    const units = useSelector(selectUnits);
    const saveWorkout = useContentSave('workouts', workoutId);
    const showSnackbar = useSnackbar();
    const autoScroll = useAutoScroll();
    const [initialValues] = useState(() => toWorkoutDraft(source, Boolean(copyOfId), units));

    const upload = useVideoUpload(key => form.setValue('videoKey', key));
    const form = useFormState({
        initialValues,
        parse: draft => ({ ...draft, blocks: draft.blocks.map(block => parseBlockDraft(block, units)) }),
        validate: workout => ({ ...validateDraft(workout, units), videoKey: checkUploadFinished(upload) }),
        onSubmit: async workout => {
            await saveWorkout(workout);
            leave();
            showSnackbar('Workout saved');
        },
    });
    const leave = useLeaveGuard(form.isDirty || upload.status !== 'idle');
    const { actions, openKey, menu } = useBlockActions(form, units);
    const { blocks } = form.values;

    const pickExercise = replacedBlockKey => navigation.push('ExercisePicker', { replacedBlockKey });

    usePickerResult(({ exercise, replacedBlockKey }) => {
        if (replacedBlockKey) {
            actions.replaceExercise(replacedBlockKey, exercise);
        } else {
            actions.add(exercise);
            autoScroll.revealEnd();
        }
    });

    return (
        <Screen>
            <StackHeader title={workoutId ? 'Edit workout' : 'New workout'} />
            <ScreenScrollView {...autoScroll.scrollProps}>
                <TitleField
                    label="Workout title"
                    placeholder="Name this workout"
                    summary={formatSummary(blocks)}
                    {...form.getFieldProps('title')}
                />
                {blocks.length === 0 ? (
                    <EmptyState
                        icon="barbell-outline"
                        title="Start with an exercise"
                        message="Each block is one exercise, done as sets, against the clock or every minute on the minute."
                    />
                ) : (
                    <BlockList blocks={blocks} openKey={openKey} actions={actions} autoScroll={autoScroll} />
                )}
                <VideoField
                    label="Follow-along video"
                    hint="The whole workout in one take."
                    isFollowAlong
                    upload={upload}
                    {...form.getFieldProps('videoKey')}
                />
            </ScreenScrollView>
            <EditorFooter form={form}>
                <Button
                    label="Add block"
                    icon="add"
                    variant="secondary"
                    isFlexible
                    disabled={blocks.length >= MAX_BLOCK_COUNT}
                    onPress={() => pickExercise()}
                />
            </EditorFooter>
            {menu && <BlockMenu blocks={blocks} actions={actions} onReplace={pickExercise} {...menu} />}
        </Screen>
    );
};

export default WorkoutEditorScreen;
