import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// React Native provides these, and its Jest preset does not. A test is never idle, so only a timeout runs a callback.
global.requestIdleCallback = (callback, options) => options?.timeout && setTimeout(callback);
global.cancelIdleCallback = clearTimeout;

// Written by libraries, whatever the app does. Any other warning or error fails the test.
const LIBRARY_MESSAGES = [
    // @react-navigation/stack
    /InteractionManager has been deprecated/,
    // @gorhom/bottom-sheet; its CommonJS build makes Reanimated read every export of react-native
    /Dependencies should only be used on the web/,
    /Couldn't find the scrollable node handle id/,
    /has been extracted from react-native core|SafeAreaView has been deprecated|'DevMenu' could not be found/,
    // React, when a response of the fake API arrives between two awaited steps of a test
    /not wrapped in act|not configured to support act/,
];

let unexpectedMessages = [];

const recordMessage = (...parts) => {
    const message = parts.map(part => part?.stack ?? String(part)).join(' ');
    if (!LIBRARY_MESSAGES.some(pattern => pattern.test(message))) {
        unexpectedMessages.push(message);
    }
};

console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
    const messages = unexpectedMessages;
    unexpectedMessages = [];
    expect(messages).toEqual([]);
});
