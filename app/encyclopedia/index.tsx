export { EncyclopediaScreen as default } from '@/lib/encyclopedia/encyclopedia-screen';
