declare module '*.css';

/** Metro turns these files into asset ids. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
declare module '*.sqlite' {
  const asset: number;
  export default asset;
}
declare module '*.pack' {
  const asset: number;
  export default asset;
}

/** Written by the builder. Declared here so that types can be checked before any build. */
declare module '@/build/*.json' {
  const content: unknown;
  export default content;
}
