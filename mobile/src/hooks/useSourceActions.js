import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RequestError } from '../api/errors';
import { useServices } from '../services/context';
import { selectIsOnline } from '../store/environment';
import { connectSource, disconnectSource, syncSource } from '../store/health/actions';
import { formatCount } from '../utils/format';
import { PROVIDER_NAMES } from '../utils/healthFormat';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

const describeRefusal = (reason, storeName) =>
    ({
        denied: {
            message: `Access to ${storeName} wasn’t allowed, so nothing is linked.`,
            actionLabel: 'Allow',
        },
        empty: {
            message: `Nothing is linked: access is off, or ${storeName} has nothing from the last 30 days. In Health, check your profile › Apps › Matside.`,
            actionLabel: 'Open',
        },
        updateRequired: { message: `Install or update ${storeName} first.`, actionLabel: 'Install' },
        unavailable: { message: `${storeName} isn’t available on this phone.` },
    })[reason];

const describeSync = ({ rejectedCount }) =>
    rejectedCount > 0 ? `Synced. Skipped ${formatCount(rejectedCount, 'value')} out of range.` : 'Synced';

/**
 * Returns the actions of the Devices screen, the data groups with one in progress, and `problem`:
 * `{ dataGroup, message, actionLabel }` for the last action if it failed.
 */
const useSourceActions = () => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const isOnline = useSelector(selectIsOnline);
    const storeName = PROVIDER_NAMES[useServices().healthSource.provider];
    const [busyGroups, setBusyGroups] = useState([]);
    const [problem, setProblem] = useState(null);

    const runAction = async (dataGroup, action) => {
        setProblem(null);
        setBusyGroups(groups => [...groups, dataGroup]);
        try {
            await action();
        } catch (error) {
            const message =
                error instanceof RequestError ? error.message : `We couldn’t read ${storeName}. Try again.`;
            setProblem({ dataGroup, message });
        }
        setBusyGroups(groups => groups.filter(group => group !== dataGroup));
    };

    const importSource = async source => {
        const result = await dispatch(syncSource(source));
        if (!result.isExpired) {
            showSnackbar(describeSync(result));
        }
    };

    const connect = dataGroup =>
        runAction(dataGroup, async () => {
            const outcome = await dispatch(connectSource(dataGroup));
            if (outcome !== 'linked') {
                setProblem({ dataGroup, ...describeRefusal(outcome, storeName) });
            } else if (isOnline) {
                await importSource({ dataGroup });
            }
        });

    const disconnect = async (dataGroup, title) => {
        const isConfirmed = await askConfirmation({
            title: `Disconnect ${title.toLowerCase()}?`,
            message: `Matside stops reading this from ${storeName}. What’s already imported stays.`,
            confirmLabel: 'Disconnect',
            isDestructive: true,
        });
        if (isConfirmed) {
            setProblem(null);
            await dispatch(disconnectSource(dataGroup));
        }
    };

    const sync = source => runAction(source.dataGroup, () => importSource(source));

    return { connect, disconnect, sync, busyGroups, problem };
};

export default useSourceActions;
