import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux';
import TabStoreProvider from '../../navigation/TabStoreProvider';
import useIdleSelector from '../../src/hooks/useIdleSelector';

const INCREMENT = { type: 'incremented' };

const reduceCount = (count = 0, action) => (action.type === INCREMENT.type ? count + 1 : count);

const selectCount = state => state.count;

const Counter = () => {
    const dispatch = useDispatch();
    return <Text onPress={() => dispatch(INCREMENT)}>Count {useSelector(selectCount)}</Text>;
};

const IdleCounter = () => <Text>Idle count {useIdleSelector(selectCount)}</Text>;

const renderTab = ({ isFocused }) => {
    const store = configureStore({ reducer: { count: reduceCount } });
    const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => () => {}) };
    render(
        <StoreProvider store={store}>
            <TabStoreProvider navigation={navigation}>
                <Counter />
                <IdleCounter />
            </TabStoreProvider>
        </StoreProvider>,
    );
    const [[, handleFocus]] = navigation.addListener.mock.calls;
    return {
        store,
        incrementCount: () => act(() => store.dispatch(INCREMENT)),
        focusTab: () => act(handleFocus),
    };
};

test('a focused tab shows a change at once', () => {
    const { incrementCount } = renderTab({ isFocused: true });

    incrementCount();

    expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('a hidden tab shows a change only when the app is idle', async () => {
    const { incrementCount } = renderTab({ isFocused: false });

    incrementCount();

    expect(screen.getByText('Count 0')).toBeOnTheScreen();
    expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});

test('a hidden tab catches up as soon as it is focused', () => {
    const { incrementCount, focusTab } = renderTab({ isFocused: false });
    incrementCount();

    focusTab();

    expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('a tab dispatches to the app’s store', () => {
    const { store } = renderTab({ isFocused: true });

    fireEvent.press(screen.getByText('Count 0'));

    expect(selectCount(store.getState())).toBe(1);
});

test('an idle selector shows the latest of several changes when the app is idle', async () => {
    const { incrementCount } = renderTab({ isFocused: true });

    incrementCount();
    incrementCount();

    expect(screen.getByText('Idle count 0')).toBeOnTheScreen();
    expect(await screen.findByText('Idle count 2')).toBeOnTheScreen();
});
