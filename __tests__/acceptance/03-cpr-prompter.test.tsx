// CPR screen with 30:2 selected and rate 110: start. The beat interval is about 545 ms, and after
// 30 beats "2 breaths" appears. Start and stop events appear in the report.
import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function startCpr() {
  const app = await renderApp();
  await pressControl('CPR');
  expect(screen.getByRole('radio', { name: '30:2' })).toBeChecked();
  expect(screen.getByLabelText('rate: 110')).toBeOnTheScreen();
  await pressControl('Start CPR');
  return app;
}

it('beats about every 545 ms', async () => {
  const { services } = await startCpr();

  await advanceTime(16_000);

  const { pulseTimesMs } = services.haptics;
  const intervalsMs = pulseTimesMs.slice(1).map((timeMs, index) => timeMs - pulseTimesMs[index]);
  expect(new Set(intervalsMs)).toEqual(new Set([545, 546]));
});

it('shows "2 breaths" after 30 beats', async () => {
  await startCpr();

  await advanceTime(16_000);
  expect(screen.getByText('30')).toBeOnTheScreen();
  expect(screen.queryByText('2 breaths')).toBeNull();

  await advanceTime(545);
  expect(screen.getByText('2 breaths')).toBeOnTheScreen();
});

it('shows the start and the stop in the report', async () => {
  await startCpr();
  jest.setSystemTime(Date.now() + 60_000);
  await pressControl('Stop');
  await pressControl('Tap again to stop');

  await pressControl('Open incident');
  await pressControl('Report');

  expect(screen.getByLabelText(/^14:32, CPR prompter started/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^14:33, CPR prompter stopped/)).toBeOnTheScreen();
});
