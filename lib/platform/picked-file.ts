/** A file from outside the app. A browser's `File` and expo-file-system's both are one. */
export type PickedFile = Pick<File, 'name' | 'size' | 'arrayBuffer' | 'stream'>;
