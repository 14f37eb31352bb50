import { checkEmail } from '@matside/domain/accounts';
import AppText from '../../components/AppText';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import AuthSubmitButton from '../../components/auth/AuthSubmitButton';
import EmailField from '../../components/auth/EmailField';
import { requestPasswordReset } from '../../src/api/auth';
import useFormState from '../../src/hooks/useFormState';

const PasswordResetScreen = ({ navigation, route }) => {
    const form = useFormState({
        initialValues: { email: route.params.email },
        validate: ({ email }) => ({ email: checkEmail(email) }),
        onSubmit: async ({ email }) => {
            await requestPasswordReset(email);
            navigation.navigate('NewPassword', { email: email.trim() });
        },
    });

    return (
        <AuthLayout title="Reset your password">
            <AppText color="onSurfaceVariant">Enter your email and we’ll send you a code.</AppText>
            <EmailField enterKeyHint="send" onSubmitEditing={form.submit} {...form.getFieldProps('email')} />
            <AuthSubmitButton form={form} label="Send code" />
            <AuthPrompt
                question="Remembered it?"
                label="Back to sign in"
                onPress={() => navigation.goBack()}
            />
        </AuthLayout>
    );
};

export default PasswordResetScreen;
