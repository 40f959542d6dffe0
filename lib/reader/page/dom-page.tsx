'use dom';

// A web view that is loaded from a file cannot count on fetching more code, so this comes with it.
import '@/core/files/other-encodings';

import type { ReactElement } from 'react';

import { BookPage } from './book-page';
import type { PageProps } from './page-props';

/** On phones Expo bundles this apart, and shows it in @expo/dom-webview. */
export default function DomPage(props: PageProps): ReactElement {
  return <BookPage {...props} />;
}
