import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../store/sessionActions';
import { selectUnsentWriteCount } from '../store/writeQueue';
import { formatCount } from '../utils/format';
import useConfirmation from './useConfirmation';

/** Returns a function that signs out after asking, with a warning when writes would be lost. */
const useSignOut = () => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const unsentCount = useSelector(selectUnsentWriteCount);

    return async () => {
        const question =
            unsentCount > 0
                ? {
                      message: `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} synced yet and will be lost. Go online first to keep everything.`,
                      confirmLabel: 'Sign out anyway',
                      isDestructive: true,
                  }
                : {
                      message: 'Your data stays in your account and is removed from this phone.',
                      confirmLabel: 'Sign out',
                  };
        if (await askConfirmation({ title: 'Sign out?', ...question })) {
            await dispatch(signOut());
        }
    };
};

export default useSignOut;
