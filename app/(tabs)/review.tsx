export { ReviewScreen as default } from '@/lib/review/review-screen';
