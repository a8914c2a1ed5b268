export { SettleScreen as default } from '@/features/settle/settle-screen';
