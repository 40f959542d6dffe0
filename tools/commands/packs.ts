import { prepareApp } from '../web/prepare-app';
import { runCommand } from './run-command';

runCommand(async () => {
  for (const { listing, file } of await prepareApp()) {
    console.log(
      `${listing.id}: version ${listing.version}, ${(listing.size / 1e6).toFixed(1)} MB, ${file}`,
    );
  }
});
