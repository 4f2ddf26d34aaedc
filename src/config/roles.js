export const MANAGER_ROLES = ['pm', 'sm'];
export const WORKER_ROLES = ['tech', 'vendor'];
export const ALL_ROLES = [...MANAGER_ROLES, ...WORKER_ROLES];
