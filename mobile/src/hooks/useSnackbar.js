import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, action)`, where the optional `action` is `{ label, onPress }`. A null message hides it. */
const useSnackbar = () => useContext(SnackbarContext);

export default useSnackbar;
