// Neuro exam: mark three steps, then repeat one. The report shows four stamped entries.
import { screen } from '@testing-library/react-native';

import { pressExamButtons } from '@/__tests__/support/neuroExamActions';
import { advanceTime, pressControl, renderApp } from '@/__tests__/support/renderApp';

it('reports four stamped entries after three steps and one repeat', async () => {
  await renderApp();
  await pressControl('Neuro exam');
  await pressExamButtons('Start exam', 'Normal', 'Normal', 'Not done', 'All steps');
  await advanceTime(5 * 60_000);
  await pressExamButtons(/^Repeat Eyes/, 'Abnormal', 'Save as abnormal');

  await pressControl('Open incident');
  await pressControl('Report');

  const entryLabels = screen.getAllByRole('listitem').map(({ props }) => props.accessibilityLabel);
  expect(entryLabels.sort()).toEqual([
    '14:32, Eyes: normal',
    '14:32, Face: not done',
    '14:32, Orientation: normal',
    '14:37, Eyes: abnormal',
  ]);
});
