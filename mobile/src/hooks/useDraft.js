import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectDeviceValue, setDeviceValue } from '../store/deviceValues';

const SAVE_DEBOUNCE_MILLISECONDS = 500;

/** Like `useState('')`, for text that stays on the phone after its screen closes. `id` must not change. */
const useDraft = id => {
    const dispatch = useDispatch();
    const store = useStore();
    const key = `draft:${id}`;
    const [text, setText] = useState(() => selectDeviceValue(store.getState(), key) ?? '');
    const pendingSaveRef = useRef(null);

    const changeText = newText => {
        setText(newText);
        clearTimeout(pendingSaveRef.current?.timer);
        const save = () => {
            clearTimeout(pendingSaveRef.current.timer);
            pendingSaveRef.current = null;
            dispatch(setDeviceValue(key, newText));
        };
        // Text that was sent is cleared at once, so that it cannot return after a relaunch.
        pendingSaveRef.current = { save, timer: setTimeout(save, newText ? SAVE_DEBOUNCE_MILLISECONDS : 0) };
    };

    useEffect(() => () => pendingSaveRef.current?.save(), []);

    return [text, changeText];
};

export default useDraft;
