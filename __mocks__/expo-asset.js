export const Asset = {
  fromModule: (uri) => ({ uri, downloadAsync: async () => ({ uri, localUri: uri }) }),
};
