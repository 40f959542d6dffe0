import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** The share sheet opens the app at this address, and leaves the text to be collected. */
const SHARE_LINK = /^[^/]+:\/\/expo-sharing\b/;
/** The router unescapes such a link's query before it reads it, and so cuts the text at `&` or `#`. */
const SEARCH_LINK = /^spanish-dictionary:\/+(?=\?)/;

/** Sees each link from the system before the router does, and sends shared text to Search. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!SHARE_LINK.test(path)) return path.replace(SEARCH_LINK, '/');
  const text = getSharedPayloads().find(({ shareType }) => shareType === 'text')?.value ?? '';
  clearSharedPayloads();
  return `/?${new URLSearchParams({ q: text }).toString()}`;
}
