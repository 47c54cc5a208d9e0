export { AccountScreen as default } from '@/features/session';
