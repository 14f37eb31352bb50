import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { RequestError } from '../api/errors';
import { useServices } from '../services/context';
import { connectSource, disconnectSource, syncSource } from '../store/health/actions';
import { formatCount } from '../utils/format';
import { PROVIDER_NAMES } from '../utils/healthFormat';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

const describeRefusal = (outcome, storeName) =>
    ({
        denied: {
            message: `Access to ${storeName} wasn’t allowed, so nothing is linked.`,
            actionLabel: 'Allow',
        },
        empty: {
            message: `No data from the last 30 days, or no access. In ${storeName}, tap your picture, then Apps, then Matside.`,
            actionLabel: 'Open',
        },
        updateRequired: { message: `Install or update ${storeName} first.`, actionLabel: 'Install' },
        unavailable: { message: `${storeName} isn’t available on this phone.` },
    })[outcome];

const describeSync = rejectedCount =>
    rejectedCount > 0 ? `Synced. Skipped ${formatCount(rejectedCount, 'value')} out of range.` : 'Synced';

/**
 * Returns the actions of the Devices screen, the data groups with one in progress, and `problem`:
 * `{ dataGroup, message, actionLabel }` for the last action if it failed.
 */
const useSourceActions = () => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const askConfirmation = useConfirmation();
    const storeName = PROVIDER_NAMES[useServices().healthSource.provider];
    const [busyGroups, setBusyGroups] = useState([]);
    const [problem, setProblem] = useState(null);

    const runImport = async (dataGroup, importAction) => {
        setProblem(null);
        setBusyGroups(groups => [...groups, dataGroup]);
        try {
            const { outcome, rejectedCount } = await dispatch(importAction);
            const refusal = describeRefusal(outcome, storeName);
            if (refusal) {
                setProblem({ dataGroup, ...refusal });
            } else if (outcome === 'synced') {
                showSnackbar(describeSync(rejectedCount));
            }
        } catch (error) {
            const message =
                error instanceof RequestError ? error.message : `We couldn’t read ${storeName}. Try again.`;
            setProblem({ dataGroup, message });
        }
        setBusyGroups(groups => groups.filter(group => group !== dataGroup));
    };

    const connect = dataGroup => runImport(dataGroup, connectSource(dataGroup));

    const sync = source => runImport(source.dataGroup, syncSource(source));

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

    return { connect, disconnect, sync, busyGroups, problem };
};

export default useSourceActions;
