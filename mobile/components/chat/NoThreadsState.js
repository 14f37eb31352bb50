import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ConnectCodeSheet from '../coaching/ConnectCodeSheet';
import EmptyState from '../EmptyState';

const NoThreadsState = ({ isCoach }) => {
    const navigation = useNavigation();
    const [isInviteOpen, setIsInviteOpen] = useState(false);
    const nextStep = isCoach
        ? {
              message: 'Each client who enters your connect code gets a conversation with you here.',
              action: {
                  label: 'Invite a client',
                  icon: 'person-add-outline',
                  onPress: () => setIsInviteOpen(true),
              },
          }
        : {
              message: 'Enter your coach’s connect code in Settings, and you can message them here.',
              action: { label: 'Open Settings', onPress: () => navigation.navigate('Settings') },
          };
    return (
        <>
            <EmptyState icon="chatbubbles-outline" title="No messages" {...nextStep} />
            {isInviteOpen && <ConnectCodeSheet onClose={() => setIsInviteOpen(false)} />}
        </>
    );
};

export default NoThreadsState;
