export const tabs = [];
export const screens = [];
