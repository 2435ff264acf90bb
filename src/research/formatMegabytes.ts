// Formats a file size as a phone's storage settings do: "4.2 MB".
const BYTES_PER_TENTH_MEGABYTE = 100_000;

/** Rounds up, so that a small file is not shown as 0.0 MB. */
export function formatMegabytes(byteCount: number): string {
  return `${(Math.ceil(byteCount / BYTES_PER_TENTH_MEGABYTE) / 10).toFixed(1)} MB`;
}
