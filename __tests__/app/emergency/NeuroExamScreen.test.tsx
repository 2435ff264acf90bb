import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { pressExamButtons } from '@/__tests__/support/neuroExamActions';
import {
  advanceTime,
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';

async function openExam() {
  const app = await renderApp();
  await openRoute('NeuroExam');
  return app;
}

function selectStoredResults({ connection }) {
  return connection.execute('SELECT step_key, result, note FROM neuro_results');
}

// The presets' default fontScale is 2.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

it('opens by saying that oxygen and the call come first', async () => {
  await openExam();
  expect(screen.getByText('Oxygen and the call come first')).toBeOnTheScreen();
});

it('keeps what is abnormal outside the scrolling instructions', async () => {
  await openExam();
  await pressControl('Test Strength');
  const instructions = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
  expect(screen.getByText(/A limb drifts down/)).toBeOnTheScreen();
  expect(instructions.queryByText(/A limb drifts down/)).toBeNull();
});

it('records nothing for a step that is only viewed', async () => {
  const app = await openExam();
  await pressExamButtons('Start exam', 'Abnormal', 'Dismiss', 'All steps');
  expect(await selectStoredResults(app)).toEqual([]);
});

it('records one step after a double tap on Normal', async () => {
  const app = await openExam();
  await pressExamButtons('Start exam', 'Normal');
  await pressControl('Normal');
  expect(await selectStoredResults(app)).toEqual([
    { step_key: 'orientation', result: 'normal', note: null },
  ]);
});

it('stores the limb and the note of an abnormal result', async () => {
  const app = await openExam();
  await pressExamButtons('Test Strength', 'Abnormal');
  await pressControl('Left leg', 'checkbox');
  await enterText('Note', 'Cannot lift it');
  await pressControl('Save as abnormal');
  expect(await selectStoredResults(app)).toEqual([
    { step_key: 'strength', result: 'abnormal', note: 'Left leg. Cannot lift it' },
  ]);
});

it('records balance and gait as not done when it is unsafe to stand', async () => {
  const app = await openExam();
  await pressExamButtons('Test Balance', 'Unsafe to stand', 'Unsafe to stand');
  expect(await selectStoredResults(app)).toEqual([
    { step_key: 'balance', result: 'not_done', note: 'Unsafe to stand' },
    { step_key: 'gait', result: 'not_done', note: 'Unsafe to stand' },
  ]);
});

it('removes a result on Undo', async () => {
  const app = await openExam();
  await pressExamButtons('Start exam', 'Normal', 'Undo');
  expect(await selectStoredResults(app)).toEqual([]);
});

it('asks before discarding a typed note', async () => {
  await openExam();
  await pressControl('Start exam');
  await enterText('Note', 'Slow to answer');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('continues an interrupted exam after a restart', async () => {
  const app = await openExam();
  await pressExamButtons('Start exam', 'Normal', 'Normal');
  await app.restartApp();
  await openRoute('NeuroExam');
  await pressExamButtons('Continue');
  expect(screen.getByRole('heading', { name: 'Face' })).toBeOnTheScreen();
});

it('shows the earlier result when a step is repeated', async () => {
  await openExam();
  await pressExamButtons('Test Gait', 'Normal', /^Repeat Gait/);
  expect(screen.getByText('Earlier result')).toBeOnTheScreen();
  expect(screen.getByText('Normal 14:32')).toBeOnTheScreen();
});

describe('summary', () => {
  it('marks a step that has become abnormal', async () => {
    await openExam();
    await pressExamButtons('Test Gait', 'Normal');
    await advanceTime(60_000);
    await pressExamButtons(/^Repeat Gait/, 'Abnormal', 'Save as abnormal');
    expect(screen.getByText('Worse: was normal')).toBeOnTheScreen();
  });

  it('prompts the call after an abnormal result that has since become normal', async () => {
    await openExam();
    await pressExamButtons('Test Gait', 'Abnormal', 'Save as abnormal', /^Repeat Gait/, 'Normal');
    expect(screen.getByText('Call for help now')).toBeOnTheScreen();
  });

  it('says that a normal exam does not rule out decompression illness', async () => {
    await openExam();
    await pressExamButtons('Start exam', ...Array(11).fill('Normal'));
    expect(screen.getByText(/does not rule out decompression illness/)).toBeOnTheScreen();
  });

  it('does not count a step that was not done as tested', async () => {
    await openExam();
    await pressExamButtons('Test Balance', 'Normal', 'Not done');
    expect(screen.getByText(/^1 of 11 steps tested/)).toBeOnTheScreen();
  });
});
