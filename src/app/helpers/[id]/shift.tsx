export { ShiftDetailsScreen as default } from '@/features/attendance/shift-details-screen';
