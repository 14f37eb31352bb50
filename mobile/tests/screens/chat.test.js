import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMessage, buildThread, emitFromServer, THREAD_ID, waitForAppEvent } from '../support/chat';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();

const stubHistory = items =>
    api.stubResponse('GET', `/threads/${THREAD_ID}/messages`, {
        body: { items, nextCursor: null },
    });

const createServices = thread =>
    createSignedInServices(api, { collections: { threads: [buildThread(thread)] } });

const openThread = async services => {
    launchApp(services);
    await userEvent.press(await screen.findByRole('button', { name: /^Messages/ }));
    await userEvent.press(await screen.findByRole('button', { name: /^Theo/ }));
    await screen.findByText('Your coach');
};

const openEmptyThread = async () => {
    const services = await createServices();
    await stubHistory([]);
    await openThread(services);
    return services;
};

const sendText = async text => {
    fireEvent.changeText(screen.getByLabelText('Message Theo'), text);
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));
};

test('the top bar shows the unread count of the snapshot', async () => {
    launchApp(await createServices({ unreadCount: 2, lastMessage: buildMessage(2) }));

    expect(await screen.findByRole('button', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

test('the Unread filter leaves a coach’s read threads out', async () => {
    const user = buildUser({ role: 'coach' });
    const threads = [
        buildThread({ partnerName: 'Priya', unreadCount: 1, lastMessage: buildMessage(1) }),
        buildThread({ id: 'read-thread', partnerName: 'Suki' }),
    ];
    launchApp(await createSignedInServices(api, { user, collections: { threads } }));
    await userEvent.press(await screen.findByRole('tab', { name: /^Messages/ }));

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Unread · 1' }));

    expect(screen.getByText('Priya')).toBeOnTheScreen();
    expect(screen.queryByText('Suki')).toBeNull();
});

test('a message that arrives in the open thread is shown and marked read', async () => {
    await openEmptyThread();

    await emitFromServer(api, 'message:new', buildMessage(1));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(await waitForAppEvent(api, 'message:read')).toEqual({ threadId: THREAD_ID, sequenceNumber: 1 });
});

test('a message that arrives in the open thread is announced to screen readers', async () => {
    await openEmptyThread();

    await emitFromServer(api, 'message:new', buildMessage(1, { text: 'See you at six' }));

    await screen.findByText('See you at six');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Theo: See you at six');
});

test.each([
    [true, 'Check your connection, or try again in a moment.'],
    [false, 'We couldn’t reach Matside. Go online and try again.'],
])('with isOnline=%s, a history that failed to load says "%s"', async (isOnline, expectedMessage) => {
    const services = await createServices({ lastMessage: buildMessage(1) });
    await api.stubResponse('GET', `/threads/${THREAD_ID}/messages`, { status: 500, body: {} });
    await openThread(services);

    services.networkMonitor.setOnline(isOnline);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a gap in the sequence numbers is refetched', async () => {
    const services = await createServices({ lastMessage: buildMessage(1) });
    await stubHistory([buildMessage(1)]);
    await openThread(services);
    await screen.findByText('Message 1');
    // Resetting the fake API removes the first stub.
    await createServices({ lastMessage: buildMessage(1) });
    await stubHistory([buildMessage(1), buildMessage(2), buildMessage(3)]);

    await emitFromServer(api, 'message:new', buildMessage(3));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('text past the limit is refused and stays in the input', async () => {
    await openEmptyThread();
    const text = 'a'.repeat(2001);

    await sendText(text);

    expect(screen.getByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message Theo')).toHaveDisplayValue(text);
});

test('reconnecting refreshes an expired token and sends the queued text', async () => {
    const { networkMonitor } = await openEmptyThread();
    networkMonitor.setOnline(false);
    await screen.findByText('offline');
    await sendText('Hello');
    await screen.findByText('Pending');
    await api.expireAccessToken();

    networkMonitor.setOnline(true);

    expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
    await waitFor(async () =>
        expect((await api.getState()).collections.messages).toMatchObject([{ text: 'Hello' }]),
    );
});
