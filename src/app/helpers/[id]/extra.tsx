export { ExtraScreen as default } from '@/features/payments/extra-screen';
