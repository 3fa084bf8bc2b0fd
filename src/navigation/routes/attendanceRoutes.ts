export const attendanceTabScreen = (): null => null;

export const attendanceRoutes = {};
