export { AddHelperScreen as default } from '@/features/helpers/add-helper-screen';
