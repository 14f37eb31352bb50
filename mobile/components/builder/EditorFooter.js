import ActionFooter from '../ActionFooter';
import Button from '../Button';

/** Repeats the first error, because its field may be scrolled out of view. `children` precede Save. */
const EditorFooter = ({ form, onSave = form.submit, children }) => (
    <ActionFooter error={form.formError ?? Object.values(form.errors)[0]}>
        {children}
        <Button label="Save" isFlexible isLoading={form.isSubmitting} onPress={onSave} />
    </ActionFooter>
);

export default EditorFooter;
