import { validateMessage } from '@matside/domain/chat';
import { useDispatch } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ClientPicker from '../../components/coaching/ClientPicker';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useOlderThreads from '../../src/hooks/useOlderThreads';
import useSnackbar from '../../src/hooks/useSnackbar';
import { queueBroadcast } from '../../src/store/chat/actions';
import { formatCount } from '../../src/utils/format';

/** The optional `clientIds` are selected at the start. */
const BroadcastScreen = ({ route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const form = useFormState({
        initialValues: { text: '', clientIds: route.params?.clientIds ?? [] },
        parse: values => ({ ...values, text: values.text.trim() }),
        validate: ({ text, clientIds }) => ({
            ...validateMessage({ text }),
            clientIds: clientIds.length === 0 && 'Choose at least one client',
        }),
        onSubmit: async ({ text, clientIds }) => {
            await dispatch(queueBroadcast(clientIds, text));
            showSnackbar(`On its way to ${formatCount(clientIds.length, 'client')}`);
            leave();
        },
    });
    const leave = useLeaveGuard(form.values.text !== '');
    const { clientIds } = form.values;
    const olderThreads = useOlderThreads();

    return (
        <Screen>
            <StackHeader title="Message clients" />
            <ScreenScrollView>
                <OfflineBanner message="Messages send when you’re back." />
                <TextField
                    label="Message"
                    hint="Each client gets it in their own conversation with you."
                    multiline
                    {...form.getFieldProps('text')}
                />
                <ClientPicker selectedIds={clientIds} onChange={ids => form.setValue('clientIds', ids)} />
            </ScreenScrollView>
            <ActionFooter error={form.formError ?? form.errors.clientIds}>
                <Button
                    label={
                        clientIds.length > 0 ? `Send to ${formatCount(clientIds.length, 'client')}` : 'Send'
                    }
                    isFlexible
                    isLoading={form.isSubmitting || olderThreads.isLoading}
                    onPress={form.submit}
                />
            </ActionFooter>
        </Screen>
    );
};

export default BroadcastScreen;
