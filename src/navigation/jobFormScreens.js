export const jobFormScreens = [];
