import { checkCode, checkNewPassword, PASSWORD_LENGTH } from '@matside/domain/accounts';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import AuthSubmitButton from '../../components/auth/AuthSubmitButton';
import CodeField from '../../components/CodeField';
import LinkButton from '../../components/LinkButton';
import MaskedTextField from '../../components/MaskedTextField';
import { confirmPasswordReset, requestPasswordReset } from '../../src/api/auth';
import useFormState from '../../src/hooks/useFormState';
import useRequestAction from '../../src/hooks/useRequestAction';
import { signIn } from '../../src/store/sessionActions';

const NewPasswordScreen = ({ navigation, route }) => {
    const { email } = route.params;
    const dispatch = useDispatch();
    const runAction = useRequestAction();
    const passwordRef = useRef(null);
    // The code works once, so a retry after a failed sign-in must not send it again.
    const savedPasswordRef = useRef(null);
    const form = useFormState({
        initialValues: { code: '', password: '' },
        validate: ({ code, password }) => ({ code: checkCode(code), password: checkNewPassword(password) }),
        onSubmit: async ({ code, password }) => {
            if (savedPasswordRef.current !== password) {
                await confirmPasswordReset({ email, code, password });
                savedPasswordRef.current = password;
            }
            await dispatch(signIn({ email, password }));
        },
    });

    const resendCode = () =>
        runAction({
            sendRequest: () => requestPasswordReset(email),
            successMessage: 'A new code is on its way',
        });

    return (
        <AuthLayout title="Check your email">
            <AppText color="onSurfaceVariant">If {email} has an account, a code is on its way.</AppText>
            <CodeField
                label="Code"
                autoComplete="one-time-code"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordRef.current.focus()}
                {...form.getFieldProps('code')}
            />
            <LinkButton label="Send a new code" onPress={resendCode} style={styles.resendLink} />
            <MaskedTextField
                ref={passwordRef}
                label="New password"
                isNew
                hint={`At least ${PASSWORD_LENGTH.min} characters`}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <AuthSubmitButton form={form} label="Save and sign in" />
            <AuthPrompt question="Wrong address?" label="Change it" onPress={() => navigation.goBack()} />
        </AuthLayout>
    );
};

const styles = StyleSheet.create({
    resendLink: { alignSelf: 'flex-end' },
});

export default NewPasswordScreen;
