import { validateClientNote } from '@matside/domain/coaching';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import TextField from '../../components/TextField';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useSaveClientNoteMutation } from '../../src/store/coaching/clientQueries';

const ClientNoteScreen = ({ route }) => {
    const { clientId, clientName, text } = route.params;
    const showSnackbar = useSnackbar();
    const [saveNote] = useSaveClientNoteMutation();

    const form = useFormState({
        initialValues: { text },
        validate: validateClientNote,
        onSubmit: async note => {
            await saveNote({ clientId, ...note }).unwrap();
            showSnackbar('Notes saved');
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen>
            <ClientScreenHeader title="Private notes" clientName={clientName} />
            <ScreenScrollView>
                <OfflineBanner message="Saving needs a connection." />
                <TextField
                    label="Notes"
                    placeholder="Goals, preferences, things to follow up"
                    multiline
                    autoFocus={text === ''}
                    {...form.getFieldProps('text')}
                />
                <Notice
                    tone="neutral"
                    icon="lock-closed-outline"
                    message={`Only you can see these. They are deleted if you or ${clientName} disconnect.`}
                />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

export default ClientNoteScreen;
