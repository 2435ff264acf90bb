// Runs the dive-file parser to its end on text or bytes.
import { DiveFileError, parseDiveFile } from '@/src/diveImport/parseDiveFile';

export function encodeContent(content) {
  return new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
}

export function parseItems(content, fileName = 'log.xml') {
  return [...parseDiveFile(encodeContent(content), fileName)];
}

export function parseDives(content, fileName = 'log.xml') {
  return parseItems(content, fileName).flatMap((item) => (item.kind === 'dive' ? [item.dive] : []));
}

export function parseFirstDive(content, fileName = 'log.xml') {
  return parseDives(content, fileName)[0];
}

/** Returns null if the file is accepted, and rethrows any error other than DiveFileError. */
export function getRejectionReason(content) {
  try {
    parseItems(content);
    return null;
  } catch (error) {
    if (error instanceof DiveFileError) return error.reason;
    throw error;
  }
}
