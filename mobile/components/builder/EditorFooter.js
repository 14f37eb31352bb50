import ActionFooter from '../ActionFooter';
import Button from '../Button';

// The first field error is repeated, because its field may be scrolled out of view.
const describeError = ({ formError, errors }, isDraftKept) =>
    formError && isDraftKept ? `${formError} Your draft is kept.` : (formError ?? Object.values(errors)[0]);

/** `children` precede Save. */
const EditorFooter = ({ form, isDraftKept, onSave = form.submit, children }) => (
    <ActionFooter error={describeError(form, isDraftKept)}>
        {children}
        <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={onSave} />
    </ActionFooter>
);

export default EditorFooter;
