// Check 2: with an open incident, Research shows the call bar, and Dive hotline opens the dialler.
import { screen } from '@testing-library/react-native';

import { openRoute, openTab, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function openResearchDuringIncident() {
  const app = await renderApp();
  await openRoute('StartIncident');
  await pressControl('Start and see first aid');
  await openTab('Research');
  await screen.findByRole('heading', { name: 'Ask the library' });
  return app;
}

it('shows both call buttons on Research during an incident', async () => {
  await openResearchDuringIncident();

  expect(screen.getByRole('button', { name: /^Call local emergency/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call dive hotline/ })).toBeVisible();
});

it('opens the dialler with the hotline number', async () => {
  const app = await openResearchDuringIncident();

  await pressControl(/^Call dive hotline/);

  expect(app.services.dialer.dialedNumbers).toEqual(['+19196849111']);
});
