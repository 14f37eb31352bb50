import { MAX_BLOCK_COUNT } from '@matside/domain/library';
import useSnackbar from '../../src/hooks/useSnackbar';
import ActionSheet from '../ActionSheet';

/** The menu of the block at `index`, whose exercise is `name`. */
const BlockMenu = ({ blocks, index, name, actions, onReplace }) => {
    const showSnackbar = useSnackbar();
    const block = blocks[index];

    const removeBlock = () => {
        actions.remove(index);
        showSnackbar(`${name} removed`, { label: 'Undo', onPress: () => actions.insert(index, block) });
    };

    return (
        <ActionSheet
            title={name}
            onClose={() => actions.openMenu(null)}
            actions={[
                index > 0 && {
                    label: 'Move up',
                    icon: 'arrow-up',
                    onPress: () => actions.move(index, index - 1),
                },
                index < blocks.length - 1 && {
                    label: 'Move down',
                    icon: 'arrow-down',
                    onPress: () => actions.move(index, index + 1),
                },
                { label: 'Swap exercise', icon: 'swap-horizontal', onPress: () => onReplace(block.key) },
                blocks.length < MAX_BLOCK_COUNT && {
                    label: 'Duplicate',
                    icon: 'copy-outline',
                    onPress: () => actions.duplicate(index),
                },
                { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: removeBlock },
            ]}
        />
    );
};

export default BlockMenu;
