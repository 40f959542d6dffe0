/**
 * What only a book needs, loaded with the first one. It is one module because the bundler moves
 * whatever two lazy modules share into the start-up bundle.
 */
export { writeEpub } from '@/core/reader/epub/write-epub';
export { inspectFile } from '@/core/reader/inspect';

export { default } from './page/dom-page';
