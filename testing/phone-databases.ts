import { scratchFolder } from './helpers';
import { nodeFiles } from './node-files';

// expo-sqlite does not run under Jest.
export const databaseFiles = nodeFiles(scratchFolder().folder);
