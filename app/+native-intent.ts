export { redirectSystemPath } from '@/lib/outside-lookup/shared-text';
