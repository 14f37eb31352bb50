import { validatePlan } from '@matside/domain/library';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { customizePlan } from '../../src/store/builder/actions';
import { parsePlanDraft } from '../../src/utils/builderDrafts';
import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';
import ScreenScrollView from '../ScreenScrollView';
import EditorFooter from './EditorFooter';
import PlanScheduleEditor from './PlanScheduleEditor';

/** Edits the plan of one enrollment. `enrollmentPlan` is the response of `GET /enrollments/:id/plan`. */
const ClientPlanForm = ({ enrollmentId, clientName, enrollmentPlan }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const [{ plan, workouts, lockedDayIndexes }] = useState(enrollmentPlan);

    const form = useFormState({
        initialValues: { title: plan.title, weeks: plan.weeks, days: plan.days },
        parse: parsePlanDraft,
        validate: validatePlan,
        onSubmit: async changes => {
            if (form.isDirty) {
                await dispatch(customizePlan(enrollmentId, changes));
                showSnackbar(`Plan updated for ${clientName}`);
            }
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <>
            <ScreenScrollView>
                <OfflineBanner message="Saving needs a connection." />
                <Notice
                    tone="accent"
                    icon="person-outline"
                    message="Changes are for this client only. Past days and progress stay as they are."
                />
                <PlanScheduleEditor
                    form={form}
                    lockedDayIndexes={lockedDayIndexes}
                    foreignWorkouts={workouts}
                />
            </ScreenScrollView>
            <EditorFooter form={form} />
        </>
    );
};

export default ClientPlanForm;
