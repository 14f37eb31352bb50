import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { summarizeMessage } from '../utils/chatFormat';

/** Has screen readers read the newest row of the open thread, if it is an unread message from the partner. */
const useMessageAnnouncement = (newestRow, partnerName) => {
    const navigation = useNavigation();
    const { message, isOwn } = newestRow ?? {};
    const text = message && !isOwn && !message.readAt && `${partnerName}: ${summarizeMessage(message)}`;

    // The id makes a repeated text a new announcement.
    useEffect(() => {
        if (text && navigation.isFocused()) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [navigation, text, message?.id]);
};

export default useMessageAnnouncement;
