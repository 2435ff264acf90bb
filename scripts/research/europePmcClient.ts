// Rate-limited GET requests to the Europe PMC REST API.
import { setTimeout as sleep } from 'node:timers/promises';

export interface EuropePmcOptions {
  baseUrl: string;
  requestIntervalMs: number;
}

/** An unavailable article can return status 500 on every attempt. */
const MAX_ATTEMPT_COUNT = 3;
const REQUEST_TIMEOUT_MS = 30_000;

/** The service cannot be reached, so a pack would lack papers for no reason of their own. */
export class ServiceUnavailableError extends Error {}

export async function requestText(options: EuropePmcOptions, requestPath: string): Promise<string> {
  const url = `${options.baseUrl}${requestPath}`;
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    await sleep(options.requestIntervalMs * attemptNumber);
    const { status, text } = await sendRequest(url);
    if (status === 200) return text;

    const isOutage = status === null || status === 429 || status > 500;
    if ((isOutage || status === 500) && attemptNumber < MAX_ATTEMPT_COUNT) continue;

    const message = `GET ${url} failed: ${status === null ? text : `status=${status}`}`;
    throw isOutage ? new ServiceUnavailableError(message) : new Error(message);
  }
}

/** If the connection fails, `status` is null and `text` is the error's message. */
async function sendRequest(url: string): Promise<{ status: number | null; text: string }> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    return { status: null, text: (error as Error).message };
  }
}
