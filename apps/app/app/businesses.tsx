export { BusinessPickerScreen as default } from '@/features/session';
