export { SwapScreen as default } from '@/features/attendance/swap-screen';
