import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useConfirmedRequest from '../../src/hooks/useConfirmedRequest';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useDisconnectClientMutation } from '../../src/store/coaching/clientQueries';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const ClientMenuButton = ({ client }) => {
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const runConfirmed = useConfirmedRequest();
    const [disconnectClient] = useDisconnectClientMutation();
    const [isOpen, setIsOpen] = useState(false);
    const { id: clientId, displayName: clientName, today, preferredWorkoutTime, note } = client;

    const handleDisconnect = async () => {
        const question = {
            title: `Disconnect ${clientName}?`,
            message: `You lose access to their records at once, and your notes are deleted. ${clientName} keeps their plan and history.`,
            confirmLabel: 'Yes, disconnect',
        };
        if (await runConfirmed(question, () => disconnectClient(clientId).unwrap())) {
            showSnackbar(`${clientName} is disconnected`);
            navigation.popToTop();
        }
    };

    const actions = [
        {
            label: 'Schedule an activity',
            description: 'A walk, a swim, a call with you',
            icon: 'walk-outline',
            onPress: () =>
                navigation.push('ClientActivity', { clientId, clientName, today, preferredWorkoutTime }),
        },
        {
            label: 'Private notes',
            description: 'Only you can see them',
            icon: 'lock-closed-outline',
            onPress: () => navigation.push('ClientNote', { clientId, clientName, text: note }),
        },
        {
            label: 'Disconnect',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: handleDisconnect,
        },
    ];

    return (
        <>
            <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
            {isOpen && <ActionSheet title={clientName} actions={actions} onClose={() => setIsOpen(false)} />}
        </>
    );
};

export default ClientMenuButton;
