export { AllocateScreen as default } from '@/features/payments/recovery-screens';
