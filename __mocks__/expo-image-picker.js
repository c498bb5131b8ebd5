/** Answers as a user who cancels. Tests choose a file with `mockResolvedValueOnce`. */
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
