/** Runs a task that no other copy of the app may run meanwhile. A phone has only one copy. */
export function exclusively(_name: string, task: () => Promise<void>): Promise<void> {
  return task();
}
