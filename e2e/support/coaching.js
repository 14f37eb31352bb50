/** Starts on the dashboard. */
export const openClient = async (phone, clientName = 'Nora') => {
    await phone.fill('Search clients', clientName);
    await phone.tap(new RegExp(`^${clientName}`));
};

export const openClientDetail = async (openPhone, coach, clientName) => {
    const phone = await openPhone(coach);
    await openClient(phone, clientName);
    return phone;
};

export const scrollToText = (phone, text) =>
    phone
        .getText(text)
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'start' }));

/** The server handles the next request that matches `urlPattern`, and the phone receives no response. */
export const dropNextResponse = ({ page }, urlPattern) =>
    page.route(
        urlPattern,
        async route => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 },
    );
