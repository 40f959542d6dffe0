export { PacksScreen as default } from '@/lib/packs/packs-screen';
