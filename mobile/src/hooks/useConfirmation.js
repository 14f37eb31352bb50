import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which opens a sheet and resolves to whether the user confirmed.
 */
const useConfirmation = () => useContext(ConfirmationContext);

export default useConfirmation;
