export const rollCallStaffRoutes = {};

export const rollCallKioskRoutes = {};
