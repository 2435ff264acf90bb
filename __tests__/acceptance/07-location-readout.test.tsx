import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/__tests__/support/renderApp';

describe('acceptance 7: location readout far from a town', () => {
  it('shows the distance and direction from the town', async () => {
    await renderApp({ scenarios: { location: 'granted', position: 'australia' } });

    await pressControl('Location');

    expect(screen.getByText('108 km south-west of Geraldton')).toBeOnTheScreen();
  });
});
