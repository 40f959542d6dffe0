/**
 * All that needs Reanimated, to be loaded on demand. It is one module because the web
 * loads whatever two lazy modules share at start-up.
 */
export { FlashCard } from '../review/flash-card';
export { TabBarScreen } from '../tab-bar/tab-bar-screen';
