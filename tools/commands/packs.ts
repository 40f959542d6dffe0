import { ensurePacks } from '../packs/build-packs';
import { runCommand } from './run-command';

runCommand(async () => {
  for (const { listing, file } of await ensurePacks()) {
    console.log(`${listing.id}: version ${listing.version}, ${(listing.size / 1e6).toFixed(1)} MB, ${file}`);
  }
});
