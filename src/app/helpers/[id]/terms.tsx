export { TermsScreen as default } from '@/features/helpers/terms-screen';
