export { RepayScreen as default } from '@/features/payments/recovery-screens';
