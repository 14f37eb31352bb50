import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Goes back to the editor `routeName` with `record`. `target` is that editor's own name for what it fills. */
export const returnPickerResult = (navigation, { routeName, target }, record) =>
    navigation.popTo(routeName, { pickerResult: { record, target } }, { merge: true });

/** Calls `onResult(record, target)` with each result that a picker returns to this route. */
const usePickerResult = onResult => {
    const pickerResult = useRoute().params?.pickerResult;
    const handleResult = useEffectEvent(onResult);
    useEffect(() => {
        if (pickerResult) {
            handleResult(pickerResult.record, pickerResult.target);
        }
    }, [pickerResult]);
};

export default usePickerResult;
