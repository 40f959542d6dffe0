/** Bugsnag's Expo library runs only on phones. */
export const sendCrashReport: (error: Error) => void = () => undefined;
