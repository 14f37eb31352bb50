import { MAX_NOTE_LENGTH } from '@matside/domain/logs';
import { checkMaxLength } from '@matside/domain/validation';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useFormState from '../../src/hooks/useFormState';
import { changeLog } from '../../src/store/training/logActions';
import { formatEffort } from '../../src/utils/logFormat';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Notice from '../Notice';
import EffortFields from './EffortFields';

/** Closing the sheet saves too, so nothing typed is lost. */
const EffortSheet = ({ log, onClose }) => {
    const dispatch = useDispatch();
    const form = useFormState({
        initialValues: { effort: log.effort ?? null, note: log.note ?? '' },
        validate: ({ note }) => ({ note: checkMaxLength(note, MAX_NOTE_LENGTH) }),
        onSubmit: async ({ effort, note }) => {
            await dispatch(changeLog({ ...log, effort, note: note.trim() }));
            onClose();
        },
    });
    const saveAndClose = form.isDirty ? form.submit : onClose;
    return (
        <BottomSheet title="How did it feel?" isLocked={form.isDirty} onClose={saveAndClose}>
            <EffortFields form={form} />
            <Notice message={form.formError} />
            <Button label="Save" isLoading={form.isSubmitting} onPress={saveAndClose} />
        </BottomSheet>
    );
};

/** Shows a log's effort and note, and opens the sheet that changes them. */
const EffortCard = ({ log }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <Card isFlush>
            <ListRow
                title={log.effort ? `Effort ${formatEffort(log.effort)}` : 'How did it feel?'}
                subtitle={!log.note && (log.effort ? 'Add a note' : 'Rate it and add a note')}
                leading={<IconTile icon="speedometer-outline" />}
                onPress={() => setIsOpen(true)}
            >
                {Boolean(log.note) && (
                    <AppText variant="small" color="onSurfaceVariant">
                        {log.note}
                    </AppText>
                )}
            </ListRow>
            {isOpen && <EffortSheet log={log} onClose={() => setIsOpen(false)} />}
        </Card>
    );
};

export default EffortCard;
