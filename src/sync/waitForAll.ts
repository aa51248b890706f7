/** Like `Promise.all`, but rejects only after every task has settled, so none outlives its sync. */
export async function waitForAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
