import { PLAN_GOALS, PLAN_LEVELS, validatePlan } from '@matside/domain/library';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { getPlanUsage } from '../../src/api/library';
import useConfirmation from '../../src/hooks/useConfirmation';
import useContentSave from '../../src/hooks/useContentSave';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { selectPlanById } from '../../src/store/training/selectors';
import { parsePlanDraft, toPlanDraft } from '../../src/utils/builderDrafts';
import { formatCount } from '../../src/utils/format';
import Button from '../Button';
import Card from '../Card';
import ScreenScrollView from '../ScreenScrollView';
import SectionHeader from '../SectionHeader';
import TextField from '../TextField';
import ToggleRow from '../ToggleRow';
import ChipsField from './ChipsField';
import EditorFooter from './EditorFooter';
import PlanScheduleEditor from './PlanScheduleEditor';

const describeDays = days => days.map(({ week, day, workoutId }) => `${week}:${day}:${workoutId}`).join();

/** Edits the plan `planId`, a copy of the plan `copyOfId`, or a new one. */
const PlanForm = ({ planId, copyOfId }) => {
    const navigation = useNavigation();
    const source = useSelector(state => selectPlanById(state, planId ?? copyOfId));
    const savePlan = useContentSave('plans', planId);
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const [initialValues] = useState(() => toPlanDraft(source, Boolean(copyOfId)));
    const assignsAfterSaveRef = useRef(false);

    const confirmScheduleChange = async plan => {
        if (!planId || describeDays(plan.days) === describeDays(source.days)) {
            return true;
        }
        const { clientCount } = await getPlanUsage(planId);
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

    const form = useFormState({
        initialValues,
        parse: parsePlanDraft,
        validate: validatePlan,
        onSubmit: async plan => {
            if (await confirmScheduleChange(plan)) {
                const { id } = await savePlan(plan);
                if (assignsAfterSaveRef.current) {
                    leave(() => navigation.replace('AssignPlan', { planId: id }));
                } else {
                    leave();
                    showSnackbar('Plan saved');
                }
            }
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    const submitForm = assignsAfterSave => {
        assignsAfterSaveRef.current = assignsAfterSave;
        form.submit();
    };

    const assignPlan = () =>
        planId && !form.isDirty ? navigation.navigate('AssignPlan', { planId }) : submitForm(true);

    return (
        <>
            <ScreenScrollView>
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
            </ScreenScrollView>
            <EditorFooter form={form} onSave={() => submitForm(false)}>
                <Button
                    label="Assign"
                    icon="person-add-outline"
                    variant="secondary"
                    isFlexible
                    onPress={assignPlan}
                />
            </EditorFooter>
        </>
    );
};

export default PlanForm;
