/** A library's credit, as the builder lists it for the app's credits screen. */
export interface LibraryCredit {
  name: string;
  version: string;
  licence: string;
  /** The licence in full, where the package ships it. */
  text: string;
}
