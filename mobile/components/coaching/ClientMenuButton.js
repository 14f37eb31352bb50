import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useRequestAction from '../../src/hooks/useRequestAction';
import { useDisconnectClientMutation } from '../../src/store/coaching/clientQueries';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const ClientMenuButton = ({ client }) => {
    const navigation = useNavigation();
    const runAction = useRequestAction();
    const [disconnectClient] = useDisconnectClientMutation();
    const [isOpen, setIsOpen] = useState(false);
    const { id: clientId, displayName: clientName, today, preferredWorkoutTime, note } = client;

    const handleDisconnect = async () => {
        const confirmation = {
            title: `Disconnect ${clientName}?`,
            message: `You lose access to their records at once, and your notes are deleted. ${clientName} keeps their plan and history.`,
            confirmLabel: 'Yes, disconnect',
        };
        const sendRequest = () => disconnectClient(clientId).unwrap();
        if (await runAction({ confirmation, sendRequest, successMessage: `${clientName} is disconnected` })) {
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
