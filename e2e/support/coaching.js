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

/**
 * The server handles the next POST that matches `urlPattern`, and the phone receives no response.
 * Other methods pass, because the app can refetch the same URL at any time.
 */
export const dropNextPostResponse = ({ page }, urlPattern) => {
    let hasDroppedResponse = false;
    return page.route(urlPattern, async route => {
        if (hasDroppedResponse || route.request().method() !== 'POST') {
            return route.fallback();
        }
        hasDroppedResponse = true;
        await route.fetch();
        await route.abort();
    });
};
