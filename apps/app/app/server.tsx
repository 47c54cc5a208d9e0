export { ServerScreen as default } from '@/features/session';
