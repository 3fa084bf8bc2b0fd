export const deskTabScreen = (): null => null;

export const deskRoutes = {};
