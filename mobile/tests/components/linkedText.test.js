import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import LinkedText from '../../components/LinkedText';
import { renderComponent } from '../support/components';

const listLinks = () => screen.queryAllByRole('link').map(link => link.props.children);

test.each([
    ['Watch https://example.com/a?b=1.', ['https://example.com/a?b=1']],
    ['(http://example.com) or https://example.org, then rest', ['http://example.com', 'https://example.org']],
    ['Call tel:123 or open matside://settings', []],
])('"%s" links %j', (text, expectedLinks) => {
    renderComponent(<LinkedText text={text} />);

    expect(listLinks()).toEqual(expectedLinks);
});

test('pressing a link opens it', async () => {
    Linking.openURL.mockResolvedValueOnce();
    renderComponent(<LinkedText text="See https://example.com" />);

    await userEvent.press(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test('a link that cannot be opened gets a message', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));
    renderComponent(<LinkedText text="See https://example.com" />);

    await userEvent.press(screen.getByRole('link'));

    expect(await screen.findByText('We couldn’t open that link.')).toBeOnTheScreen();
});
