// Lets touches and rendering run between the chunks of a long task.
import { delay } from './delay';

export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}
