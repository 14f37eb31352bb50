import { useState } from 'react';
import EmptyState from '../EmptyState';
import ConnectCodeSheet from './ConnectCodeSheet';

const NoClientsState = () => {
    const [isInviteOpen, setIsInviteOpen] = useState(false);
    return (
        <>
            <EmptyState
                icon="people-outline"
                title="No clients yet"
                message="Share your connect code. Everyone who enters it shows up here."
                action={{
                    label: 'Invite a client',
                    icon: 'person-add-outline',
                    onPress: () => setIsInviteOpen(true),
                }}
            />
            {isInviteOpen && <ConnectCodeSheet onClose={() => setIsInviteOpen(false)} />}
        </>
    );
};

export default NoClientsState;
