import { parseInteger } from '@matside/domain/numbers';
import { validateActivity } from '@matside/domain/schedule';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import ActionFooter from '../../components/ActionFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import ActivityFields from '../../components/schedule/ActivityFields';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useRepeatableCreate from '../../src/hooks/useRepeatableCreate';
import useRequestAction from '../../src/hooks/useRequestAction';
import useSnackbar from '../../src/hooks/useSnackbar';
import {
    useAddClientActivityMutation,
    useChangeClientItemMutation,
    useRemoveClientActivityMutation,
} from '../../src/store/coaching/clientQueries';

const toFormValues = ({ title = '', date, time, durationMinutes = 30, notes = '' }) => ({
    title,
    date,
    time,
    durationMinutes: String(durationMinutes),
    notes,
});

/** Schedules an activity for a client, or edits the activity `item`. */
const ClientActivityScreen = ({ route }) => {
    const { clientId, clientName, today, preferredWorkoutTime, item } = route.params;
    const showSnackbar = useSnackbar();
    const runAction = useRequestAction();
    const runCreate = useRepeatableCreate();
    const [addActivity] = useAddClientActivityMutation();
    const [changeItem] = useChangeClientItemMutation();
    const [removeActivity] = useRemoveClientActivityMutation();
    const [id] = useState(() => item?.id ?? generateUuid());

    const form = useFormState({
        initialValues: toFormValues(item ?? { date: today, time: preferredWorkoutTime }),
        parse: values => ({ ...values, id, durationMinutes: parseInteger(values.durationMinutes) }),
        validate: activity => validateActivity(activity, today),
        onSubmit: async activity => {
            const create = () => addActivity({ ...activity, userId: clientId }).unwrap();
            const update = () => changeItem(activity).unwrap();
            await (item ? update() : runCreate({ create, update }));
            showSnackbar(`Saved to ${clientName}’s schedule`);
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    const confirmDeletion = async () => {
        const confirmation = {
            title: `Delete ${item.title}?`,
            message: `It leaves ${clientName}’s schedule.`,
            confirmLabel: 'Delete activity',
        };
        if (
            await runAction({
                confirmation,
                sendRequest: () => removeActivity(item).unwrap(),
                successMessage: `${item.title} deleted`,
            })
        ) {
            leave();
        }
    };

    return (
        <Screen>
            <ClientScreenHeader
                title={item ? 'Edit activity' : 'Schedule an activity'}
                clientName={clientName}
            />
            <ScreenScrollView>
                <OfflineBanner message="Saving needs a connection." />
                <ActivityFields form={form} />
                <AppText variant="small" color="onSurfaceMuted">
                    The date and time are in {clientName}’s time zone.
                </AppText>
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                {item && <Button label="Delete" variant="danger" isFlexible onPress={confirmDeletion} />}
                <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

export default ClientActivityScreen;
