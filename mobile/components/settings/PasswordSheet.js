import { checkNewPassword, PASSWORD_LENGTH } from '@matside/domain/accounts';
import { useRef } from 'react';
import { changePassword } from '../../src/api/me';
import useFormState from '../../src/hooks/useFormState';
import useSnackbar from '../../src/hooks/useSnackbar';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import MaskedTextField from '../MaskedTextField';

const PasswordSheet = ({ onClose }) => {
    const showSnackbar = useSnackbar();
    const newPasswordRef = useRef(null);
    const form = useFormState({
        initialValues: { currentPassword: '', newPassword: '' },
        validate: ({ currentPassword, newPassword }) => ({
            currentPassword: !currentPassword && 'Enter your current password',
            newPassword: checkNewPassword(newPassword),
        }),
        onSubmit: async passwords => {
            await changePassword(passwords);
            onClose();
            showSnackbar('Password changed. Your other phones are signed out.');
        },
    });

    return (
        <BottomSheet title="Change password" hasUnsavedChanges={form.isDirty} onClose={onClose}>
            <MaskedTextField
                label="Current password"
                nextRef={newPasswordRef}
                {...form.getFieldProps('currentPassword')}
            />
            <MaskedTextField
                ref={newPasswordRef}
                label="New password"
                isNew
                hint={`At least ${PASSWORD_LENGTH.min} characters`}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('newPassword')}
            />
            <Notice message={form.formError} />
            <Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />
        </BottomSheet>
    );
};

export default PasswordSheet;
