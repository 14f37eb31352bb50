import { useState } from 'react';
import ConnectCodeSheet from '../coaching/ConnectCodeSheet';
import EmptyState from '../EmptyState';
import ConnectCoachSheet from '../settings/ConnectCoachSheet';

const COACH_STEP = {
    message: 'Each client who enters your connect code gets a conversation with you here.',
    action: { label: 'Invite a client', icon: 'person-add-outline' },
    Sheet: ConnectCodeSheet,
};

const CLIENT_STEP = {
    message: 'Connect with your coach, and you can message them here.',
    action: { label: 'Enter a connect code', icon: 'key-outline' },
    Sheet: ConnectCoachSheet,
};

const NoThreadsState = ({ isCoach }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { message, action, Sheet } = isCoach ? COACH_STEP : CLIENT_STEP;
    return (
        <>
            <EmptyState
                icon="chatbubbles-outline"
                title="No messages"
                message={message}
                action={{ ...action, onPress: () => setIsSheetOpen(true) }}
            />
            {isSheetOpen && <Sheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

export default NoThreadsState;
