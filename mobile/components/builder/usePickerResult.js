import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onResult` with each `pickerResult` that a picker screen puts in this route's params. */
const usePickerResult = onResult => {
    const pickerResult = useRoute().params?.pickerResult;
    const handleResult = useEffectEvent(onResult);
    useEffect(() => {
        if (pickerResult) {
            handleResult(pickerResult);
        }
    }, [pickerResult]);
};

export default usePickerResult;
