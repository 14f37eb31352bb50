import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useModerationActions from '../../src/hooks/useModerationActions';
import { spacing } from '../../src/theme';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const ContentMenuButton = ({ content, onGone }) => {
    const [isOpen, setIsOpen] = useState(false);
    const actions = useModerationActions(content, onGone);
    const title = `${content.authorName}’s ${content.postId ? 'comment' : 'post'}`;
    return (
        <>
            <IconButton
                icon="ellipsis-horizontal"
                iconSize={20}
                label={`Options for ${title}`}
                color="onSurfaceMuted"
                onPress={() => setIsOpen(true)}
                style={styles.button}
            />
            {isOpen && (
                <ActionSheet
                    title={title}
                    actions={Object.values(actions)}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    button: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});

export default ContentMenuButton;
