import { recordIndex, recordView } from './record-view';

export const STUDY = `
  ${recordView('word', ['lemmaId', 'headword', 'pos', 'gender', 'gloss', 'folder', 'addedAt'])};
  ${recordIndex('word', ['folder', 'addedAt'])};
  ${recordView('card', ['lemmaId', 'stage', 'dueAt', 'lapses', 'firstDay', 'lastDay'])}`;
