/** Tabs share the user's database, so they take turns. */
export async function exclusively(name: string, task: () => Promise<void>): Promise<void> {
  await navigator.locks.request(name, task);
}
