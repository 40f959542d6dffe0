export { ShortcutsScreen as default } from '@/lib/keyboard/shortcut-list';
