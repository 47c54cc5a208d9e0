export { ReviewNotices } from './review-notices';
export { ReviewScreen } from './review-screen';
