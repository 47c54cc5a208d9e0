export { listReviewFlags } from './list';
export { resolveFlag } from './resolve';
