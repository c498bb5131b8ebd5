export const discardTemporaryFile = (uri) => URL.revokeObjectURL(uri);
