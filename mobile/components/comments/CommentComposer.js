import { validateLogComment } from '@matside/domain/coaching';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { useAddLogCommentMutation } from '../../src/store/coaching/commentQueries';
import Button from '../Button';
import TextField from '../TextField';

const CommentComposer = ({ logId, placeholder }) => {
    const [addLogComment] = useAddLogCommentMutation();
    const form = useFormState({
        initialValues: { id: null, text: '' },
        validate: validateLogComment,
        onSubmit: async comment => {
            await addLogComment({ ...comment, logId }).unwrap();
            form.setValue('text', '');
        },
    });
    const hasText = form.values.text.trim() !== '';
    useLeaveGuard(hasText);

    // The id follows the text: a retry is stored once, and an edit after a lost response is not dropped.
    const changeText = text => {
        form.setValue('text', text);
        form.setValue('id', generateUuid());
    };

    return (
        <>
            <TextField
                aria-label="Comment"
                placeholder={placeholder}
                multiline
                readOnly={form.isSubmitting}
                value={form.values.text}
                error={form.errors.text ?? form.formError}
                onChange={changeText}
            />
            <Button
                label="Send comment"
                isCompact
                disabled={!hasText}
                isLoading={form.isSubmitting}
                onPress={form.submit}
                style={styles.button}
            />
        </>
    );
};

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-end' },
});

export default CommentComposer;
