/** react-native-pdf has no web version, so a browser shows a PDF's text alone. */
export const PdfPages = null;
