import { checkEmail } from '@matside/domain/accounts';
import AppText from '../../components/AppText';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import EmailField from '../../components/auth/EmailField';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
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
            <Notice message={form.formError} />
            <Button label="Send code" isLoading={form.isSubmitting} onPress={form.submit} />
            <AuthPrompt
                question="Remembered it?"
                label="Back to sign in"
                onPress={() => navigation.goBack()}
            />
        </AuthLayout>
    );
};

export default PasswordResetScreen;
