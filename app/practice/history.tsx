export { HistoryScreen as default } from '@/lib/practice/history-screen';
