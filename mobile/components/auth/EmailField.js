import TextField from '../TextField';

const EmailField = fieldProps => (
    <TextField
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default EmailField;
