import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';
import Screen from '../Screen';
import ScreenScrollView from '../ScreenScrollView';
import StackHeader from '../StackHeader';
import EditorFooter from './EditorFooter';

/** The screen around an editor's fields. `editor` is from useContentEditor, and `footerButton` precedes Save. */
const EditorLayout = ({ editor, footerButton, scrollProps, children }) => {
    const { form, title, isDraftKept, save, discardDraft } = editor;
    return (
        <Screen>
            <StackHeader title={title} />
            <ScreenScrollView {...scrollProps}>
                {isDraftKept ? (
                    <Notice
                        tone="warning"
                        icon="document-text-outline"
                        message="Not saved yet. This draft stays on your phone."
                        action={{ label: 'Discard', onPress: discardDraft }}
                    />
                ) : (
                    <OfflineBanner message="Saving needs a connection." />
                )}
                {children}
            </ScreenScrollView>
            <EditorFooter form={form} isDraftKept={isDraftKept} onSave={() => save()}>
                {footerButton}
            </EditorFooter>
        </Screen>
    );
};

export default EditorLayout;
