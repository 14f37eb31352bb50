import { useDispatch, useSelector } from 'react-redux';
import { selectDrafts } from '../store/builder/drafts';
import { selectWorkoutSession } from '../store/player/selectors';
import { signOut } from '../store/sessionActions';
import { selectUnsentWriteCount } from '../store/writeQueue';
import { formatCount } from '../utils/format';
import useConfirmation from './useConfirmation';

/** Names what exists only on this phone, or is empty. */
const selectLossWarning = state => {
    const unsentCount = selectUnsentWriteCount(state);
    const draftCount = selectDrafts(state).length;
    return [
        unsentCount > 0 &&
            `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} synced yet and will be lost. Go online first to keep everything.`,
        selectWorkoutSession(state) && 'Your workout in progress will be lost.',
        draftCount > 0 && `${formatCount(draftCount, 'unsaved draft')} will be lost.`,
    ]
        .filter(Boolean)
        .join(' ');
};

/** Returns a function that signs out after asking, with a warning when something would be lost. */
const useSignOut = () => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const lossWarning = useSelector(selectLossWarning);

    return async () => {
        const question = lossWarning
            ? { message: lossWarning, confirmLabel: 'Sign out anyway', isDestructive: true }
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
