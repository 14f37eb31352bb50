/** Resolves to the body of a successful response, and fails the test with the problem otherwise. */
export const getBody = async responsePromise => {
    const response = await responsePromise;
    if (!response.ok) {
        throw new Error(`Expected 2xx, received ${response.status}: ${response.text}`);
    }
    return response.body;
};

export const listItems = async (user, path) => (await getBody(user.get(path))).items;
