export { AdvanceScreen as default } from '@/features/payments/advance-screen';
