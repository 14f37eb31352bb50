/** Wraps a page of the preview with the actions of a person holding a phone. */
export const createPhone = (page, appUrl, apiUrl) => {
    // Screens stay mounted under the current one.
    const getByRole = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' }).last();
    const getText = text =>
        page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
    const getField = label => page.getByLabel(label, { exact: true }).filter({ visible: true });
    const isApiRequest = url => url.origin === apiUrl;

    return {
        page,
        getByRole,
        getField,
        /** The visible elements with this whole text, or that match this pattern. */
        getText,
        launch: () => page.goto(appUrl),
        /** Terminates the app and launches it again, with its stored data. */
        relaunch: () => page.reload(),
        tap: name => getByRole('button', name).click(),
        openTab: name => getByRole('tab', name).click(),
        fill: (label, text) => getField(label).fill(text),
        /** Enters `YYYY-MM-DD` or `HH:mm` in the open picker. */
        pickValue: async value => {
            await page.getByLabel('Picker value').fill(value);
            await getByRole('button', 'Confirm').click();
        },
        setAirplaneMode: async isOn => {
            await (isOn ? page.route(isApiRequest, route => route.abort()) : page.unroute(isApiRequest));
            await page.evaluate(isOnline => window.fakeServices.networkMonitor.setOnline(isOnline), !isOn);
        },
    };
};
