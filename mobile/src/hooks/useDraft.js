import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectDeviceValue, setDeviceValue } from '../store/deviceValues';

const SAVE_DEBOUNCE_MILLISECONDS = 500;

const getDraftKey = id => `draft:${id}`;

export const selectDraft = (state, id) => selectDeviceValue(state, getDraftKey(id)) ?? '';

/** Like `useState('')`, for text that stays on the phone after its screen closes. `id` must not change. */
const useDraft = id => {
    const dispatch = useDispatch();
    const store = useStore();
    const [text, setText] = useState(() => selectDraft(store.getState(), id));
    const pendingSaveRef = useRef(null);

    const changeText = newText => {
        setText(newText);
        clearTimeout(pendingSaveRef.current?.timer);
        const save = () => {
            clearTimeout(pendingSaveRef.current.timer);
            pendingSaveRef.current = null;
            dispatch(setDeviceValue(getDraftKey(id), newText));
        };
        // Text that was sent is cleared at once, so that it cannot return after a relaunch.
        pendingSaveRef.current = { save, timer: setTimeout(save, newText ? SAVE_DEBOUNCE_MILLISECONDS : 0) };
    };

    useEffect(() => () => pendingSaveRef.current?.save(), []);

    return [text, changeText];
};

export default useDraft;
