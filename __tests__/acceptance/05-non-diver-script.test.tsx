import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';

async function openNonDiverScript() {
  const app = await renderApp();
  await pressControl('Start incident');
  await pressControl('No', 'radio');
  await pressControl('Start and see first aid');
  await openTab('Emergency');
  await pressControl('Call script');
  return app;
}

describe('acceptance 5: script for a non-diver', () => {
  it('shows the non-diver version', async () => {
    await openNonDiverScript();

    expect(screen.getByText('This is a medical emergency.')).toBeOnTheScreen();
    expect(screen.queryByText(/last dive/)).toBeNull();
  });

  it('keeps what the doctor said in the timeline, with its time, after a restart', async () => {
    const app = await openNonDiverScript();
    await advanceTime(3 * 60_000);

    await enterText('Doctor said', 'give oxygen');
    await pressControl('Save');
    await app.restartApp();
    await pressControl('Open incident');

    expect(screen.getByText('give oxygen')).toBeOnTheScreen();
    expect(screen.getByText('14:35')).toBeOnTheScreen();
  });
});
