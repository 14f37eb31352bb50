import { checkCode, checkNewPassword, PASSWORD_LENGTH } from '@matside/domain/accounts';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import AuthSubmitButton from '../../components/auth/AuthSubmitButton';
import CodeField from '../../components/CodeField';
import MaskedTextField from '../../components/MaskedTextField';
import { confirmPasswordReset } from '../../src/api/auth';
import useFormState from '../../src/hooks/useFormState';
import { signIn } from '../../src/store/sessionActions';

const NewPasswordScreen = ({ navigation, route }) => {
    const { email } = route.params;
    const dispatch = useDispatch();
    const form = useFormState({
        initialValues: { code: '', password: '' },
        validate: ({ code, password }) => ({ code: checkCode(code), password: checkNewPassword(password) }),
        onSubmit: async ({ code, password }) => {
            await confirmPasswordReset({ email, code, password });
            await dispatch(signIn({ email, password }));
        },
    });

    return (
        <AuthLayout title="Check your email">
            <AppText color="onSurfaceVariant">If {email} has an account, a code is on its way.</AppText>
            <CodeField label="Code" autoComplete="one-time-code" {...form.getFieldProps('code')} />
            <MaskedTextField
                label="New password"
                isNew
                hint={`At least ${PASSWORD_LENGTH.min} characters`}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <AuthSubmitButton form={form} label="Save and sign in" />
            <AuthPrompt question="No email?" label="Ask for a new code" onPress={() => navigation.goBack()} />
        </AuthLayout>
    );
};

export default NewPasswordScreen;
