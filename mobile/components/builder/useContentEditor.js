import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { v4 as generateId } from 'uuid';
import useConfirmation from '../../src/hooks/useConfirmation';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard, { DISCARD_QUESTION } from '../../src/hooks/useLeaveGuard';
import useRepeatableCreate from '../../src/hooks/useRepeatableCreate';
import useSnackbar from '../../src/hooks/useSnackbar';
import { checkUploadFinished } from '../../src/hooks/useVideoUpload';
import { addContent, changeContent } from '../../src/store/builder/actions';
import { selectDraftById } from '../../src/store/builder/drafts';
import { selectContentById } from '../../src/store/builder/selectors';
import { hasChangedElsewhere } from '../../src/utils/builderDrafts';
import { capitalizeFirst } from '../../src/utils/format';
import { CONTENT_KINDS } from './contentKinds';
import useDraftBackup from './useDraftBackup';
import { returnPickerResult } from './usePickerResult';

const buildOverwriteQuestion = noun => ({
    title: 'Replace the newer version?',
    message: `This ${noun} was changed on another phone after you started editing. Saving replaces those changes.`,
    confirmLabel: 'Replace it',
    cancelLabel: 'Keep editing',
    isDestructive: true,
});

/**
 * The form of an editor of `kind`, with its saving and its draft. The route's params choose what it edits:
 * the stored record (the kind's `idParam`), a copy of `copyOfId`, the new record of `draftId`, or a blank one.
 * With `pickerRequest`, the saved record goes to the editor that opened the picker.
 * @param {string} kind
 * @param {object} options `parse` and `validate` are as in useFormState.
 * @param {(record, isCopy) => object} options.toValues
 * @param {object} [options.upload] From useVideoUpload.
 * @param {(fields, storedRecord) => Promise<boolean>} [options.confirmChange] Runs before a stored record is saved.
 */
const useContentEditor = (kind, { toValues, parse = values => values, validate, upload, confirmChange }) => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const store = useStore();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const { noun, idParam } = CONTENT_KINDS[kind];
    const { [idParam]: storedId, copyOfId, draftId, pickerRequest } = useRoute().params ?? {};
    const source = useSelector(state => selectContentById(state, kind, storedId ?? copyOfId));
    const [id] = useState(() => storedId ?? draftId ?? generateId());
    const [restoredDraft] = useState(() => selectDraftById(store.getState(), id));
    const [initialValues] = useState(() => toValues(restoredDraft?.fields ?? source, Boolean(copyOfId)));
    const [baseRecord] = useState(storedId && (restoredDraft?.baseRecord ?? source));
    const runCreate = useRepeatableCreate(Boolean(restoredDraft));
    const onSavedRef = useRef(null);

    const saveRecord = record => {
        const update = () => dispatch(changeContent(kind, record));
        return storedId ? update() : runCreate({ create: () => dispatch(addContent(kind, record)), update });
    };

    const confirmOverwrite = fields =>
        !hasChangedElsewhere(baseRecord, source, fields) || askConfirmation(buildOverwriteQuestion(noun));

    const confirmSave = async fields =>
        (await confirmOverwrite(fields)) && (!confirmChange || confirmChange(fields, source));

    const form = useFormState({
        initialValues,
        parse,
        validate: fields => ({ ...validate(fields), videoKey: upload && checkUploadFinished(upload) }),
        onSubmit: async fields => {
            if (storedId && !(await confirmSave(fields))) {
                return;
            }
            const record = await saveRecord({ ...fields, id });
            dropDraft();
            leave(() => onSavedRef.current(record));
        },
    });

    const isDraftKept = Boolean(restoredDraft) || form.canRetry;
    const leave = useLeaveGuard((form.isDirty && !isDraftKept) || (upload?.status ?? 'idle') !== 'idle');
    const dropDraft = useDraftBackup({
        id,
        form,
        isKept: isDraftKept,
        buildDraft: () => ({ id, kind, isNew: !storedId, baseRecord, fields: parse(form.values) }),
    });

    const closeEditor = record => {
        showSnackbar(`${capitalizeFirst(noun)} saved`);
        return pickerRequest ? returnPickerResult(navigation, pickerRequest, record) : navigation.goBack();
    };

    return {
        form,
        id,
        title: `${storedId ? 'Edit' : 'New'} ${noun}`,
        isSaved: Boolean(storedId) && !form.isDirty && !isDraftKept,
        /** Whether the edits stay on the phone when the editor closes: after an outage, or once restored. */
        isDraftKept,
        /** `onSaved(record)` must leave the screen. */
        save: (onSaved = closeEditor) => {
            onSavedRef.current = onSaved;
            form.submit();
        },
        discardDraft: async () => {
            if (await askConfirmation(DISCARD_QUESTION)) {
                dropDraft();
                leave();
            }
        },
    };
};

export default useContentEditor;
