export const settingsTabScreen = (): null => null;

export const settingsRoutes = {};
