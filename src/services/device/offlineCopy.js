// A phone's app is whole once it is installed.
export const takeWaitingRelease = () => {};
export const keepOfflineCopy = async () => null;
