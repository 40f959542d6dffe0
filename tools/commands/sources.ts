import { downloadDir } from '../paths';
import { startProgress } from '../progress';
import { downloadSources } from '../sources/download';
import { filesOf, PINS } from '../sources/pins';
import { runCommand } from './run-command';

runCommand(async () => {
  const files = Object.values(PINS).flatMap(filesOf);
  const baseUrl = process.env.SOURCES_URL ?? 'https://raw.githubusercontent.com';
  const bar = startProgress('open sources', files.length);
  try {
    await downloadSources(files, baseUrl, downloadDir(), () => {
      bar.increment();
    });
  } finally {
    bar.stop();
  }
  console.log(`${files.length} files are in ${downloadDir()}. The next build uses them.`);
});
