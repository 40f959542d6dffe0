/** The accounts that have signed in on this device, and whose changes it has yet to read in full. */
export const JOINING = 'CREATE TABLE joining (owner TEXT PRIMARY KEY)';
