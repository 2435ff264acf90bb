// Parses the Markdown tables of docs/evidence, so that tests can check bundled text against them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REGISTER_DIRECTORY = path.join(__dirname, '../../docs/evidence');
const ROW_PATTERN = /^\| [a-z-]+\.(sign-)?\d+ \|/;

function parseRow(line) {
  const cells = line.slice(2, -2).split(' | ');
  const [fact, sources] = cells.slice(-2);
  // A table of signs has no Kind or Critical column.
  const [key, kind = 'sign', critical = 'no'] = cells.slice(0, -2);
  return {
    key,
    topicKey: key.split('.')[0],
    kind,
    isCritical: critical === 'yes',
    fact,
    sourceIds: [...sources.matchAll(/`([^`]+)`/g)].map((match) => match[1]),
  };
}

/** Every row, in the register's recommended order. */
export const registerRows = readdirSync(REGISTER_DIRECTORY)
  .flatMap((fileName) =>
    readFileSync(path.join(REGISTER_DIRECTORY, fileName), 'utf8').split(/\r?\n/),
  )
  .filter((line) => ROW_PATTERN.test(line))
  .map(parseRow);

export function getRegisterRow(factKey) {
  const row = registerRows.find(({ key }) => key === factKey);
  if (!row) throw new Error(`factKey=${factKey} is not in the register`);
  return row;
}

export function listTopicRows(topicKey) {
  return registerRows.filter((row) => row.topicKey === topicKey);
}

/** A statement that merges rows may cite only the sources common to all of them. */
export function listSupportedSourceIds(factKeys) {
  const [firstRow, ...otherRows] = factKeys.map(getRegisterRow);
  return firstRow.sourceIds.filter((sourceId) =>
    otherRows.every((row) => row.sourceIds.includes(sourceId)),
  );
}
