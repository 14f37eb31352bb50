/** Keeps messages in `sentMessages` and passes each to `onSend`, in place of delivering it. */
export const createFakeMailer = (onSend = () => {}) => {
    const sentMessages = [];
    return {
        sentMessages,
        sendMail: async message => {
            sentMessages.push(message);
            onSend(message);
        },
    };
};
