import { recordIndex, recordView } from './record-view';

export const STUDY = `
  ${recordView('word', ['lemmaId', 'word', 'sortKey', 'mark', 'gloss', 'folder', 'addedAt'])};
  ${recordIndex('word', ['addedAt'])};
  ${recordIndex('word', ['folder', 'addedAt'])};
  ${recordView('card', ['lemmaId', 'stage', 'dueAt', 'lapses', 'firstDay', 'lastDay'])}`;
