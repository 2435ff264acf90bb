import { screen } from '@testing-library/react-native';

import { openDiveForm, renderDiveLog, submitDiveForm } from '@/__tests__/support/diveScreens';

describe('acceptance 9: a manual dive at 8 m for 40 min', () => {
  beforeEach(async () => {
    await renderDiveLog();
    await openDiveForm();
    await submitDiveForm({ depth: '8', minutes: '40' });
    await screen.findByText('Tissues at surfacing');
  });

  it('shows 16 compartment bars', () => {
    expect(screen.getAllByLabelText(/^Compartment \d+ /)).toHaveLength(16);
  });

  it('shows no safety-stop note', () => {
    expect(screen.queryByText(/safety stop/i)).toBeNull();
  });
});
