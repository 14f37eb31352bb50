import { useDispatch, useSelector } from 'react-redux';
import { deleteAccount } from '../../src/api/me';
import useFormState from '../../src/hooks/useFormState';
import { selectUser } from '../../src/store/account/selectors';
import { signOut } from '../../src/store/sessionActions';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import TextField from '../TextField';

const CONFIRMATION_WORD = 'DELETE';

const DeleteAccountSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const isCoach = useSelector(state => selectUser(state)?.role === 'coach');
    const form = useFormState({
        initialValues: { confirmation: '' },
        validate: ({ confirmation }) => ({
            confirmation:
                confirmation.trim().toUpperCase() !== CONFIRMATION_WORD &&
                `Type ${CONFIRMATION_WORD} to continue`,
        }),
        onSubmit: async () => {
            await deleteAccount();
            await dispatch(signOut());
        },
    });

    return (
        <BottomSheet title="Delete your account?" onClose={onClose}>
            <AppText color="onSurfaceVariant">
                You’ll be signed out everywhere and your content will be hidden at once. Your records,
                messages and photos are removed within 30 days. This can’t be undone.
                {isCoach && ' Your clients keep the plans they are using, without your videos.'}
            </AppText>
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                autoCapitalize="characters"
                autoCorrect={false}
                {...form.getFieldProps('confirmation')}
            />
            <Notice message={form.formError} />
            <Button
                label="Delete my account"
                variant="danger"
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </BottomSheet>
    );
};

export default DeleteAccountSheet;
