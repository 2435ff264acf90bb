import { screen } from '@testing-library/react-native';

import { openDiveForm, renderDiveLog, submitDiveForm } from '@/__tests__/support/diveScreens';

describe('acceptance 11: a dive at 90 m on air', () => {
  beforeEach(async () => {
    await renderDiveLog();
    await openDiveForm();
    await submitDiveForm({ depth: '90', minutes: '20' });
  });

  it('shows "outside model range" and no number', () => {
    expect(screen.getByText('outside model range')).toBeOnTheScreen();
    expect(screen.queryByText(/1 in \d/)).toBeNull();
  });

  it('gives the reason', () => {
    expect(
      screen.getByText(/too high for the model\. The dive was deeper than 50 m/),
    ).toBeOnTheScreen();
  });
});
