import Button from '../Button';
import Notice from '../Notice';

/** Submits a signed-out form. Its error offers Retry only when the same input could succeed. */
const AuthSubmitButton = ({ form, label }) => (
    <>
        <Notice message={form.formError} action={form.canRetry && { label: 'Retry', onPress: form.submit }} />
        <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
);

export default AuthSubmitButton;
