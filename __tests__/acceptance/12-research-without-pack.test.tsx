// Check 12: with the pack absent and no connection, a question says that a download is needed.
import { screen } from '@testing-library/react-native';

import { askQuestion, openResearch } from '@/__tests__/support/researchScreen';

beforeEach(async () => {
  await openResearch('offline');
  await askQuestion('What are the symptoms of the bends?');
});

it('says that a download is needed', () => {
  expect(screen.getByText('A download is needed')).toBeVisible();
});

it('shows no answer', () => {
  expect(screen.queryByText(/from the papers|joint or muscle pain/)).toBeNull();
});
