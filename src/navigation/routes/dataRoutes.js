export const dataRoutes = [];
