export const terminalStaffRoutes = {};

export const terminalKioskRoutes = {};
