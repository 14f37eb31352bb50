import TextField from '../TextField';

export const checkInviteCode = inviteCode => (inviteCode.trim() ? null : 'Enter your invite code');

const InviteCodeField = fieldProps => (
    <TextField
        label="Your invite code"
        hint="It comes from whoever runs your Matside server."
        autoCapitalize="characters"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default InviteCodeField;
