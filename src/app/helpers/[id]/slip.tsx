export { SlipScreen as default } from '@/features/slip/slip-screen';
