import {
    changeBlockFormat,
    createBlock,
    insertBlock,
    moveBlock,
    removeBlock,
    toggleCircuitLink,
} from '@matside/domain/blockEditing';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { v4 as generateId } from 'uuid';
import { toBlockDraft } from '../../src/utils/builderDrafts';

/** Sets of reps become timed for an exercise that is measured in time. The other formats suit any exercise. */
const replaceBlockExercise = (block, exercise) => ({
    ...(exercise.isTimed && block.format === 'sets' ? changeBlockFormat(block, 'timed') : block),
    exerciseId: exercise.id,
});

/** The edits of a workout form's `blocks`, and which block is open. `actions` keeps its identity. */
const useBlockActions = (form, units) => {
    const [openKey, setOpenKey] = useState(null);
    const [menu, setMenu] = useState(null);
    const formRef = useRef(form);
    useLayoutEffect(() => {
        formRef.current = form;
    });

    const actions = useMemo(() => {
        const changeBlocks = getNewBlocks => {
            const { values, setValue } = formRef.current;
            setValue('blocks', getNewBlocks(values.blocks));
        };
        const changeBlock = (key, getNewBlock) =>
            changeBlocks(blocks => blocks.map(block => (block.key === key ? getNewBlock(block) : block)));

        return {
            openMenu: setMenu,
            toggleOpen: key => setOpenKey(currentKey => (currentKey === key ? null : key)),
            change: block => changeBlock(block.key, () => block),
            replaceExercise: (key, exercise) =>
                changeBlock(key, block => replaceBlockExercise(block, exercise)),
            toggleCircuit: index => changeBlocks(blocks => toggleCircuitLink(blocks, index)),
            remove: index => changeBlocks(blocks => removeBlock(blocks, index)),
            insert: (index, block) => changeBlocks(blocks => insertBlock(blocks, index, block)),
            duplicate: index =>
                changeBlocks(blocks =>
                    insertBlock(blocks, index + 1, { ...blocks[index], key: generateId() }),
                ),
            add: exercise => {
                const block = toBlockDraft(createBlock(exercise), units);
                changeBlocks(blocks => [...blocks, block]);
                setOpenKey(block.key);
            },
            move: (fromIndex, toIndex) => {
                changeBlocks(blocks => moveBlock(blocks, fromIndex, toIndex));
                AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
            },
        };
    }, [units]);

    return { actions, openKey, menu };
};

export default useBlockActions;
