export { ExplainScreen as default } from '@/lib/explain/explain-screen';
