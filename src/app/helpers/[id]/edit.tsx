export { EditHelperScreen as default } from '@/features/helpers/edit-helper-screen';
