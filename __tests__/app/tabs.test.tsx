import { navigationRef } from '@/app/navigation/navigationRef';
import { openTab, renderApp } from '@/__tests__/support/renderApp';

it.each([
  ['First aid', 'FirstAid'],
  ['Plans', 'Plans'],
  ['Dives', 'Dives'],
  ['Research', 'Research'],
])('opens the %s tab', async (title, expectedRouteName) => {
  await renderApp();
  await openTab(title);
  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});
