export const loadWork = () => import('./backup-work');
