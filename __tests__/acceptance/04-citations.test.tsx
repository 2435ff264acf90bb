// Check 4: a step with no sources shows "Unsourced"; a step with two lists both, with their years.
import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function openStep(stepNumber) {
  await renderApp();
  await openTab('First aid');
  await pressControl(/^Fluid in the lungs/);
  await pressControl(new RegExp(`^Step ${stepNumber}:`));
}

function listSourceChipLabels() {
  return screen.queryAllByLabelText(/^Source: /).map((chip) => chip.props.accessibilityLabel);
}

it('shows "Unsourced" on a step with no sources', async () => {
  await openStep(1);

  expect(screen.getByText('Unsourced')).toBeVisible();
  expect(listSourceChipLabels()).toEqual([]);
});

it('lists both sources of a step with their years', async () => {
  await openStep(3);

  expect(listSourceChipLabels()).toEqual(['Source: St John WA, 2020', 'Source: IFRC, 2025']);
});
