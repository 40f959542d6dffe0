import { SingleBar } from 'cli-progress';

/** A progress bar on standard error. Off a terminal it prints a line every ten seconds. */
export function startProgress(label: string, total: number): SingleBar {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {label}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  bar.start(total, 0, { label });
  return bar;
}
