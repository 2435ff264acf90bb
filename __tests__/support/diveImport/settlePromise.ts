// Runs every fake timer that a promise waits for, and resolves with its value or its error.
export async function settlePromise(promise) {
  const result = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}
