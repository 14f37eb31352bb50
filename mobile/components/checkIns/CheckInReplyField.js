import TextField from '../TextField';

/** Read-only during the request, because the screen moves on when it succeeds. */
const CheckInReplyField = ({ form }) => (
    <TextField
        label="Your reply"
        placeholder="What went well, and what to focus on next"
        multiline
        readOnly={form.isSubmitting}
        {...form.getFieldProps('text')}
    />
);

export default CheckInReplyField;
