export { FeedbackScreen as default } from '@/lib/feedback/feedback-screen';
