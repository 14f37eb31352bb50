import { formatCount } from '../../src/utils/format';
import ActionFooter from '../ActionFooter';
import Button from '../Button';

/** Submits a form that has `clientIds`. It repeats the first error, whose field may be scrolled out of view. */
const AssignFooter = ({ form }) => {
    const clientCount = form.values.clientIds.length;
    return (
        <ActionFooter error={form.formError ?? Object.values(form.errors)[0]}>
            <Button
                label={clientCount > 0 ? `Assign to ${formatCount(clientCount, 'client')}` : 'Assign'}
                isFlexible
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </ActionFooter>
    );
};

export default AssignFooter;
