export const visitorRoutes = {};
