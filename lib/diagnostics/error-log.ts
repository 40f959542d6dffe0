/** This launch's errors. They stay in memory unless the user copies them. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { sendCrashReport } from '../platform/crash-reports';

const MOST_LINES = 200;
const LONGEST_LINE = 1000;

export const APP_RELEASE = `${Constants.expoConfig?.version ?? ''} ${Platform.OS}`;

export const useErrorLog = create<{ lines: string[] }>(() => ({ lines: [] }));

/** For an error that the app has handled but did not expect. */
export function logError(thrown: unknown): void {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const line = `${new Date().toISOString()} ${error.name}: ${error.message}`.slice(0, LONGEST_LINE);
  useErrorLog.setState(({ lines }) => ({ lines: [...lines, line].slice(-MOST_LINES) }));
  sendCrashReport(error);
}
