export { LogScreen as default } from '@/lib/diagnostics/log-screen';
