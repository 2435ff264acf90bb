// Drives "Not responding?" and the CPR prompter.
import { screen, within } from '@testing-library/react-native';

import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/ui/tokens';

export async function answerBreathingQuestion(answer) {
  await openRoute('NotResponding');
  await pressControl(answer);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export function getCounter() {
  return within(screen.getByTestId('cpr-counter'));
}

export async function renderAppWithHandsOnlyDefault() {
  await renderApp();
  await openRoute('Settings');
  await pressControl('Hands-only', 'radio');
  await pressControl('Back');
}
