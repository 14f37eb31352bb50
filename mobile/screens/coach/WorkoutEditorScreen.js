import { MAX_BLOCK_COUNT, validateWorkout } from '@matside/domain/library';
import { estimateMinutes } from '@matside/domain/workouts';
import { useSelector } from 'react-redux';
import BlockList from '../../components/builder/BlockList';
import BlockMenu from '../../components/builder/BlockMenu';
import EditorLayout from '../../components/builder/EditorLayout';
import TitleField from '../../components/builder/TitleField';
import useAutoScroll from '../../components/builder/useAutoScroll';
import useBlockActions from '../../components/builder/useBlockActions';
import useContentEditor from '../../components/builder/useContentEditor';
import usePickerResult from '../../components/builder/usePickerResult';
import VideoField from '../../components/builder/VideoField';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import useVideoUpload from '../../src/hooks/useVideoUpload';
import { selectUnits } from '../../src/store/account/selectors';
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

const WorkoutEditorScreen = ({ navigation }) => {
    const units = useSelector(selectUnits);
    const autoScroll = useAutoScroll();
    const upload = useVideoUpload(key => form.setValue('videoKey', key));
    const editor = useContentEditor('workouts', {
        toValues: (workout, isCopy) => toWorkoutDraft(workout, isCopy, units),
        parse: draft => ({ ...draft, blocks: draft.blocks.map(block => parseBlockDraft(block, units)) }),
        validate: workout => validateDraft(workout, units),
        upload,
    });
    const { form } = editor;
    const { actions, openKey, menu } = useBlockActions(form, units);
    const { blocks } = form.values;

    const pickExercise = replacedBlockKey =>
        navigation.push('ExercisePicker', {
            title: replacedBlockKey ? 'Swap exercise' : 'Add an exercise',
            pickerRequest: { routeName: 'WorkoutEditor', target: replacedBlockKey },
            canCreate: true,
        });

    usePickerResult((exercise, replacedBlockKey) => {
        if (replacedBlockKey) {
            actions.replaceExercise(replacedBlockKey, exercise);
        } else {
            actions.add(exercise);
            autoScroll.revealEnd();
        }
    });

    const addButton = (
        <Button
            label="Add block"
            icon="add"
            variant="secondary"
            isFlexible
            disabled={blocks.length >= MAX_BLOCK_COUNT}
            onPress={() => pickExercise()}
        />
    );

    return (
        <EditorLayout editor={editor} footerButton={addButton} scrollProps={autoScroll.scrollProps}>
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
            {menu && <BlockMenu blocks={blocks} actions={actions} onReplace={pickExercise} {...menu} />}
        </EditorLayout>
    );
};

export default WorkoutEditorScreen;
