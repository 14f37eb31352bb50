import { createContext, useContext, useEffect, useId } from 'react';

/** `{ sheetIds, setSheetIds }`: the open sheets, the topmost last. */
export const SheetStackContext = createContext(null);

/** Props that hide a View's content from screen readers while a sheet covers it. `aria-modal` is iOS only. */
export const getCoveredViewProps = isCovered => ({
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
});

/** Adds the caller to the open sheets while it is mounted. Returns whether a later sheet covers it. */
const useSheetStack = () => {
    const { sheetIds, setSheetIds } = useContext(SheetStackContext);
    const sheetId = useId();

    useEffect(() => {
        setSheetIds(ids => [...ids, sheetId]);
        return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
    }, [sheetId, setSheetIds]);

    return sheetIds.slice(0, -1).includes(sheetId);
};

export default useSheetStack;
