import { useRef } from 'react';

/**
 * Returns `runCreate({ create, update })` for a form that creates a record with a fixed id.
 * If the response to an earlier attempt was lost, the server treats `create` as a replay and ignores the
 * edits made since, so every attempt after the first also calls `update(createResult)`.
 */
const useRepeatableCreate = (hasEarlierAttempt = false) => {
    const hasAttemptRef = useRef(hasEarlierAttempt);

    return async ({ create, update }) => {
        const mayBeReplay = hasAttemptRef.current;
        hasAttemptRef.current = true;
        const result = await create();
        return mayBeReplay ? update(result) : result;
    };
};

export default useRepeatableCreate;
