import { isValidTimezone } from '@matside/domain/timezones';
import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { changeProfile } from '../store/account/actions';
import { selectUser } from '../store/account/selectors';
import { selectTimezone } from '../store/environment';

/** Updates the user's time zone at launch and when the phone's changes. */
const useTimezoneSync = () => {
    const dispatch = useDispatch();
    const store = useStore();
    const timezone = useSelector(selectTimezone);

    // The user's zone is not a dependency: two phones in different zones would keep overwriting it.
    useEffect(() => {
        if (isValidTimezone(timezone) && selectUser(store.getState()).timezone !== timezone) {
            dispatch(changeProfile({ timezone }));
        }
    }, [dispatch, store, timezone]);
};

export default useTimezoneSync;
