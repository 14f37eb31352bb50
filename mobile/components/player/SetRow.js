import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { selectActiveSetIndex, selectSet } from '../../src/store/player/selectors';
import { changeSet, completeSet, reopenSet } from '../../src/store/player/sessionChanges';
import { useThemedStyles } from '../../src/theme';
import { getAmountField, parseSetTexts, toSetTexts } from '../../src/utils/setInput';
import { formatSet } from '../../src/utils/trainingFormat';
import { useReveal } from './RevealingScrollView';
import SetButton from './SetButton';
import SetFields from './SetFields';

const NUMBER_COLORS = { upcoming: 'onSurfaceVariant', active: 'primary', done: 'success' };

/** One set of the workout in progress. Valid text is stored as it is typed, also after the set is logged. */
const SetRow = ({ blockIndex, setIndex, exerciseId, units }) => {
    const styles = useThemedStyles(createStyles);
    const changeSession = useSessionChange();
    const reveal = useReveal();
    const rowRef = useRef(null);
    const step = { blockIndex, setIndex };
    const set = useSelector(state => selectSet(state, step));
    const isActive = useSelector(state => selectActiveSetIndex(state, blockIndex) === setIndex);
    // `{ texts, errors, originalSet }` from the first keystroke on.
    const [draft, setDraft] = useState(null);
    // The row stays mounted when the block or its exercise changes, and then drops its draft.
    const blockKey = `${blockIndex}:${exerciseId}`;
    const [draftBlockKey, setDraftBlockKey] = useState(blockKey);
    if (draftBlockKey !== blockKey) {
        setDraftBlockKey(blockKey);
        setDraft(null);
    }
    const texts = draft?.texts ?? toSetTexts(set, units);
    const amountField = getAmountField(set);
    const pendingVariant = isActive ? 'active' : 'upcoming';
    const variant = set.isDone ? 'done' : pendingVariant;

    useEffect(() => {
        if (isActive) {
            reveal(rowRef);
        }
    }, [blockKey, isActive, reveal]);

    const changeTexts = newTexts => {
        const originalSet = draft?.originalSet ?? set;
        const { values, errors } = parseSetTexts(newTexts, originalSet, units);
        setDraft({ texts: newTexts, errors, originalSet });
        changeSession(changeSet, { step, values: errors.weight || errors.amount ? originalSet : values });
    };

    const handleLog = () => {
        if (texts.amount.trim() === '' && set.target[amountField]) {
            setDraft({ originalSet: set, ...draft, texts, errors: { amount: `Enter your ${amountField}` } });
        } else if (!draft?.errors.weight && !draft?.errors.amount) {
            Keyboard.dismiss();
            setDraft(null);
            changeSession(completeSet, { step });
        }
    };

    const previousText = set.previous ? formatSet(set.previous, units) : '–';
    return (
        <SetFields
            ref={rowRef}
            label={`Set ${setIndex + 1}`}
            number={setIndex + 1}
            numberColor={NUMBER_COLORS[variant]}
            detail={set.exerciseId === exerciseId ? previousText : set.exerciseName}
            amountField={amountField}
            texts={texts}
            errors={draft?.errors ?? {}}
            variant={variant}
            onChange={changeTexts}
            onFocus={() => reveal(rowRef)}
            style={[styles.row, styles[variant]]}
            action={
                <SetButton
                    setNumber={setIndex + 1}
                    variant={variant}
                    onPress={set.isDone ? () => changeSession(reopenSet, { step }) : handleLog}
                />
            }
        />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
        active: { backgroundColor: colors.primarySoft },
        done: { backgroundColor: colors.successSoft },
    });

export default memo(SetRow);
