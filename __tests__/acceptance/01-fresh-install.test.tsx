import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/__tests__/support/renderApp';

describe('acceptance 1: fresh install with no network', () => {
  it('shows both call buttons with the fallback numbers', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: /^Call local emergency/ })).toHaveTextContent(/112/);
    expect(screen.getByRole('button', { name: /^Call dive hotline/ })).toHaveTextContent(
      /\+1 919 684 9111/,
    );
  });

  it('has a "Choose region" link that opens the picker', async () => {
    await renderApp();

    await pressControl('Choose region');

    expect(screen.getByLabelText('Search regions')).toBeOnTheScreen();
  });
});
