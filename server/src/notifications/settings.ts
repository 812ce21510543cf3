// SCAFFOLD: zod schemas keyed by environment variable name.
export const notificationSettings = {};
