import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';
import { enterWeight, openProgressTab } from '../support/progress.js';

test('a weight of 500 kg is rejected with a range message', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openPhone(client);
    await openProgressTab(phone, 'Measurements');

    await enterWeight(phone, '500');

    await expect(phone.getText('Enter a number from 20 to 400 kg')).toBeVisible();
    await expect(phone.getField('Weight')).toHaveValue('500');
    expect(await listItems(client, '/measurements')).toEqual([]);
});
