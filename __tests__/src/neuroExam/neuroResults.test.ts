import { NEURO_STEPS } from '@/src/neuroExam/examContent';
import {
  composeNeuroNote,
  findResumeStepIndex,
  formatNeuroResult,
  listAbnormalFindings,
  listStepHistories,
} from '@/src/neuroExam/neuroResults';

function createResults(stepKey, outcomes) {
  return outcomes.map((result, index) => ({ stepKey, result, note: `entry ${index}` }));
}

describe('listStepHistories', () => {
  it.each([
    [[], null],
    [['abnormal'], null],
    [['normal', 'normal'], null],
    [['not_done', 'abnormal'], null],
    [['normal', 'abnormal'], 'newly_abnormal'],
    [['normal', 'not_done', 'abnormal'], 'newly_abnormal'],
    [['abnormal', 'abnormal'], 'still_abnormal'],
    [['abnormal', 'normal'], 'previously_abnormal'],
    [['abnormal', 'normal', 'normal'], 'previously_abnormal'],
  ])('gives %j the trend %s', (outcomes, expectedTrend) => {
    const [orientation] = listStepHistories(createResults('orientation', outcomes));
    expect(orientation.trend).toBe(expectedTrend);
  });
});

describe('listAbnormalFindings', () => {
  it('omits a step that was never abnormal', () => {
    expect(listAbnormalFindings(createResults('eyes', ['normal', 'not_done']))).toEqual([]);
  });

  it('returns the latest abnormal result of a step', () => {
    const results = createResults('strength', ['abnormal', 'abnormal']);
    expect(listAbnormalFindings(results)).toMatchObject([{ abnormal: results[1] }]);
  });

  it('keeps a finding when the repeat was not done', () => {
    const results = createResults('gait', ['abnormal', 'not_done']);
    expect(listAbnormalFindings(results)).toMatchObject([{ title: 'Gait', laterNormal: null }]);
  });

  it('reports the normal result that followed a finding', () => {
    const results = createResults('strength', ['abnormal', 'normal']);
    expect(listAbnormalFindings(results)).toMatchObject([{ laterNormal: results[1] }]);
  });

  it('orders findings as in the exam', () => {
    const results = [
      ...createResults('gait', ['abnormal']),
      ...createResults('eyes', ['abnormal']),
    ];
    expect(listAbnormalFindings(results).map(({ title }) => title)).toEqual(['Eyes', 'Gait']);
  });
});

describe('composeNeuroNote', () => {
  it('puts the body parts before the typed text', () => {
    expect(composeNeuroNote(['Left arm', 'Left leg'], ' Getting worse\n')).toBe(
      'Left arm, left leg. Getting worse',
    );
  });

  it('returns null for blank text and no body part', () => {
    expect(composeNeuroNote([], '  ')).toBeNull();
  });
});

describe('formatNeuroResult', () => {
  it('names the step, the outcome and the note', () => {
    const text = formatNeuroResult({
      stepKey: 'balance',
      result: 'not_done',
      note: 'Unsafe to stand',
    });
    expect(text).toBe('Balance: not done. Unsafe to stand');
  });
});

describe('findResumeStepIndex', () => {
  const fullRound = NEURO_STEPS.flatMap((step) => createResults(step.key, ['normal']));

  it('returns the first step with no result', () => {
    expect(findResumeStepIndex(fullRound.slice(0, 3))).toBe(3);
  });

  it('returns null after a whole exam', () => {
    expect(findResumeStepIndex(fullRound)).toBeNull();
  });

  it('returns null after the repeat of one step', () => {
    expect(findResumeStepIndex([...fullRound, fullRound[6]])).toBeNull();
  });

  it('continues an interrupted second exam', () => {
    expect(findResumeStepIndex([...fullRound, ...fullRound.slice(0, 2)])).toBe(2);
  });
});
