export const peopleTabScreen = (): null => null;

export const peopleRoutes = {};
