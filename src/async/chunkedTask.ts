// A long calculation, written as a generator that yields wherever it can pause.
import { yieldToEventLoop } from './yieldToEventLoop';

export type ChunkedTask<Result> = Generator<void, Result>;

export function runTaskSync<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Lets touches and rendering run at each pause. */
export async function runTaskInChunks<Result>(task: ChunkedTask<Result>): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = task.next();
  }
  return step.value;
}
