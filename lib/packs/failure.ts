/** Why a pack could not be installed, as far as it changes what the user should do. */
export type FailureReason = 'network' | 'space' | 'damaged';

export class NetworkError extends Error {
  constructor() {
    super('The download was interrupted');
  }
}

/** How Android, iOS, SQLite and browsers say it. No error class survives the way from them. */
const FULL_DISK = /ENOSPC|space|disk is full|quota/i;

export function reasonOf(error: unknown): FailureReason {
  if (error instanceof NetworkError) return 'network';
  return FULL_DISK.test(String(error)) ? 'space' : 'damaged';
}
