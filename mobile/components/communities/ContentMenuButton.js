import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useModerationActions from '../../src/hooks/useModerationActions';
import { spacing } from '../../src/theme';
import { getContentNoun } from '../../src/utils/communityFormat';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const ContentMenuButton = ({ content, onGone }) => {
    const [isOpen, setIsOpen] = useState(false);
    const actions = Object.values(useModerationActions(content, onGone)).filter(Boolean);
    const title = `${content.authorName}’s ${getContentNoun(content)}`;
    if (actions.length === 0) {
        return null;
    }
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
            {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
        </>
    );
};

const styles = StyleSheet.create({
    button: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});

export default ContentMenuButton;
