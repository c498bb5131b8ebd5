export const createURL = (path) => `historicplaces://${path}`;
export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});
