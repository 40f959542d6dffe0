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

declare namespace NodeJS {
  /** Expo's types would otherwise leave these as `any`. */
  interface ProcessEnv {
    CHROMIUM?: string;
    DATA_DIR?: string;
    EVAL_DIR?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_BUGSNAG_KEY?: string;
    EXPO_PUBLIC_DEV_API_PORT?: string;
    HOST?: string;
    PATH?: string;
    PORT?: string;
    SOURCES_DIR?: string;
    SOURCES_URL?: string;
  }
}
