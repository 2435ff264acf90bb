import { listSupportedSourceIds, listTopicRows } from '@/__tests__/support/evidenceRegister';
import { NEURO_GUIDANCE, NEURO_STEPS } from '@/src/neuroExam/examContent';

function listStatements({ standingWarning, instructions, abnormalSigns, cautions }) {
  return [standingWarning, ...instructions, ...abnormalSigns, ...cautions].filter(Boolean);
}

it('has the 11 specified steps in order', () => {
  expect(NEURO_STEPS.map((step) => step.key).join(' ')).toBe(
    'orientation eyes face hearing swallowing tongue strength sensation coordination balance gait',
  );
});

describe.each([
  ['neuro-general', Object.values(NEURO_GUIDANCE)],
  ...NEURO_STEPS.map((step) => [step.key, listStatements(step)]),
])('%s', (topicKey, statements) => {
  it('covers exactly the rows of its topic in the register', () => {
    const factKeys = statements.flatMap((statement) => statement.factKeys);
    expect(new Set(factKeys)).toEqual(new Set(listTopicRows(topicKey).map((row) => row.key)));
  });

  it('cites exactly the sources that its rows support', () => {
    for (const { sourceIds, factKeys } of statements) {
      expect(new Set(sourceIds)).toEqual(new Set(listSupportedSourceIds(factKeys)));
    }
  });
});
