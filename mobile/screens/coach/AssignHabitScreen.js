import { validateHabit } from '@matside/domain/habits';
import { useState } from 'react';
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';
import AssignFooter from '../../components/coaching/AssignFooter';
import ClientPicker from '../../components/coaching/ClientPicker';
import HabitFields, { parseHabitValues, toHabitValues } from '../../components/habits/HabitFields';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useRepeatableCreate from '../../src/hooks/useRepeatableCreate';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useAssignHabitMutation, useChangeClientHabitMutation } from '../../src/store/habits/endpoints';
import { formatCount } from '../../src/utils/format';

const describeResult = (assignedCount, selectedCount) => {
    const skippedCount = selectedCount - assignedCount;
    const sentences = [
        assignedCount > 0 && `Habit assigned to ${formatCount(assignedCount, 'client')}.`,
        skippedCount > 0 && `${formatCount(skippedCount, 'client')} already had it.`,
    ];
    return sentences.filter(Boolean).join(' ');
};

const AssignHabitScreen = ({ route }) => {
    const showSnackbar = useSnackbar();
    const [assignHabit] = useAssignHabitMutation();
    const [changeHabit] = useChangeClientHabitMutation();
    const runCreate = useRepeatableCreate();
    // Each habit's id derives from this one, so that a retry after a lost response assigns nothing twice.
    const [batchId] = useState(() => generateUuid());

    const updateOutdatedHabits = async (habits, changes) => {
        const isOutdated = habit => Object.entries(changes).some(([field, value]) => habit[field] !== value);
        await Promise.all(habits.filter(isOutdated).map(({ id }) => changeHabit({ id, changes }).unwrap()));
        return habits;
    };

    const form = useFormState({
        initialValues: { ...toHabitValues(), clientIds: route.params?.clientIds ?? [] },
        parse: parseHabitValues,
        validate: ({ clientIds, ...fields }) => ({
            ...validateHabit(fields),
            clientIds: clientIds.length === 0 && 'Choose at least one client',
        }),
        onSubmit: async ({ clientIds, ...fields }) => {
            const assignments = clientIds.map(userId => ({ id: deriveUuid(userId, batchId), userId }));
            const habits = await runCreate({
                create: () => assignHabit({ ...fields, assignments }).unwrap(),
                update: storedHabits => updateOutdatedHabits(storedHabits, fields),
            });
            showSnackbar(describeResult(habits.length, clientIds.length));
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen>
            <StackHeader title="Assign a habit" />
            <ScreenScrollView>
                <OfflineBanner message="Assigning needs a connection." />
                <HabitFields form={form} />
                <ClientPicker
                    selectedIds={form.values.clientIds}
                    onChange={ids => form.setValue('clientIds', ids)}
                />
            </ScreenScrollView>
            <AssignFooter form={form} />
        </Screen>
    );
};

export default AssignHabitScreen;
