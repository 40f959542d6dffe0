import { readEntries } from '../content/entries';
import { sampleForReading } from '../content/sample';
import { runCommand } from './run-command';

runCommand(() =>
  Promise.resolve().then(() => {
    const [seed = ''] = process.argv.slice(2);
    if (!/^[1-9]\d{0,8}$/.test(seed)) throw new Error('Usage: npm run -s sample-content -- SEED');
    console.log(sampleForReading(readEntries(), Number(seed)));
  }),
);
