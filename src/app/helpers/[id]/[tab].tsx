export { HelperHomeScreen as default } from '@/features/helpers/helper-home-screen';
