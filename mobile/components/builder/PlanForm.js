import { PLAN_GOALS, PLAN_LEVELS, validatePlan } from '@matside/domain/library';
import { useNavigation } from '@react-navigation/native';
import { getPlanUsage } from '../../src/api/library';
import useConfirmation from '../../src/hooks/useConfirmation';
import { parsePlanDraft, toPlanDraft } from '../../src/utils/builderDrafts';
import { formatCount } from '../../src/utils/format';
import Button from '../Button';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import TextField from '../TextField';
import ToggleRow from '../ToggleRow';
import ChipsField from './ChipsField';
import EditorLayout from './EditorLayout';
import PlanScheduleEditor from './PlanScheduleEditor';
import useContentEditor from './useContentEditor';

const describeDays = days => days.map(({ week, day, workoutId }) => `${week}:${day}:${workoutId}`).join();

const PlanForm = () => {
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();

    const confirmScheduleChange = async (plan, storedPlan) => {
        if (describeDays(plan.days) === describeDays(storedPlan.days)) {
            return true;
        }
        const { clientCount } = await getPlanUsage(storedPlan.id);
        return (
            clientCount === 0 ||
            askConfirmation({
                title: `Update the plan for ${formatCount(clientCount, 'client')}?`,
                message:
                    'Their upcoming workouts change to match. What they’ve done or missed stays as it is.',
                confirmLabel: 'Save and update',
                cancelLabel: 'Keep editing',
            })
        );
    };

    const editor = useContentEditor('plans', {
        toValues: toPlanDraft,
        parse: parsePlanDraft,
        validate: validatePlan,
        confirmChange: confirmScheduleChange,
    });
    const { form, id: planId } = editor;

    const openAssignment = () =>
        editor.isSaved
            ? navigation.navigate('AssignPlan', { planId })
            : editor.save(() => navigation.replace('AssignPlan', { planId }));

    const assignButton = (
        <Button
            label="Assign"
            icon="person-add-outline"
            variant="secondary"
            isFlexible
            disabled={form.isSubmitting}
            onPress={openAssignment}
        />
    );

    return (
        <EditorLayout editor={editor} footerButton={assignButton}>
            <PlanScheduleEditor form={form} />
            <SectionHeader title="About this plan" />
            <TextField label="Description" isOptional multiline {...form.getFieldProps('description')} />
            <ChipsField label="Goal" options={PLAN_GOALS} {...form.getFieldProps('goal')} />
            <ChipsField label="Level" options={PLAN_LEVELS} {...form.getFieldProps('level')} />
            <Card isFlush>
                <ToggleRow
                    title="Publish"
                    subtitle="All your clients can browse and start it"
                    value={form.values.isPublished}
                    onChange={isPublished => form.setValue('isPublished', isPublished)}
                />
            </Card>
        </EditorLayout>
    );
};

export default PlanForm;
