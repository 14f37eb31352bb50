import { validateHabit } from '@matside/domain/habits';
import { useState } from 'react';
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';
import ClientPicker from '../../components/coaching/ClientPicker';
import { parseHabitValues, toHabitValues } from '../../components/habits/HabitFields';
import HabitFormLayout from '../../components/habits/HabitFormLayout';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useAssignHabitMutation } from '../../src/store/habits/endpoints';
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
    const [clientIds, setClientIds] = useState(route.params?.clientIds ?? []);
    // Each habit's id derives from this one, so that a retry after a lost response assigns nothing twice.
    const [batchId] = useState(() => generateUuid());

    const form = useFormState({
        initialValues: toHabitValues(),
        parse: parseHabitValues,
        validate: fields => ({
            ...validateHabit(fields),
            assignments: clientIds.length === 0 && 'Choose at least one client',
        }),
        onSubmit: async fields => {
            const assignments = clientIds.map(userId => ({ id: deriveUuid(userId, batchId), userId }));
            const habits = await assignHabit({ ...fields, assignments }).unwrap();
            showSnackbar(describeResult(habits.length, clientIds.length));
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <HabitFormLayout
            title="Assign a habit"
            submitLabel={
                clientIds.length > 0 ? `Assign to ${formatCount(clientIds.length, 'client')}` : 'Assign'
            }
            form={form}
        >
            <ClientPicker selectedIds={clientIds} onChange={setClientIds} />
        </HabitFormLayout>
    );
};

export default AssignHabitScreen;
