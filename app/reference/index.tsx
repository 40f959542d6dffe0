export { ReferenceScreen as default } from '@/lib/reference/reference-screen';
