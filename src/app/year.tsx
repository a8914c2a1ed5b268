export { YearScreen as default } from '@/features/year/year-screen';
