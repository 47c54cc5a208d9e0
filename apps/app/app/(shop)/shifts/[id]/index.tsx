export { ShiftReportScreen as default } from '@/features/shifts';
