export { FinalScreen as default } from '@/features/settle/final-screen';
