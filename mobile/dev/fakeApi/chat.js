// The fake chat server. It has the events of the real one and keeps messages in `state.collections.messages`.
// It holds no business rules. A test acts as the other member through the event `control:emit`.
const { randomUUID } = require('node:crypto');
const { Server } = require('socket.io');

const storeMessage = (state, { threadId, clientId, text, imageKey = null }) => {
    const messages = (state.collections.messages ??= []);
    const storedMessage = messages.find(message => message.clientId === clientId);
    if (storedMessage) {
        return storedMessage;
    }
    messages.push({
        id: randomUUID(),
        threadId,
        sequenceNumber: messages.filter(message => message.threadId === threadId).length + 1,
        senderId: state.user.id,
        clientId,
        text,
        imageKey,
        sharedLog: null,
        sentAt: new Date().toISOString(),
        readAt: null,
    });
    return messages.at(-1);
};

const handleAppSocket = (socket, state) => {
    socket.onAny((eventName, payload) =>
        state.requests.push({ method: 'EVENT', path: eventName, body: payload }),
    );
    socket.on('message:send', (input, acknowledge) => acknowledge({ message: storeMessage(state, input) }));
    socket.on('message:read', (input, acknowledge) =>
        acknowledge({ receipt: { ...input, readerId: state.user.id, readAt: new Date().toISOString() } }),
    );
};

const attachFakeChat = (httpServer, state) => {
    const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
    io.use((socket, next) =>
        socket.handshake.auth.token === state.accessToken
            ? next()
            : next(Object.assign(new Error('unauthorized'), { data: { status: 401 } })),
    );
    io.on('connection', socket => handleAppSocket(socket, state));
    io.of('/control').on('connection', socket =>
        socket.on('control:emit', (eventName, payload, acknowledge) => {
            io.emit(eventName, payload);
            acknowledge();
        }),
    );
};

module.exports = { attachFakeChat };
