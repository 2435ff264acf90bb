// Drives the neuro exam, whose buttons ignore presses for a moment after each change of step.
import { DOUBLE_TAP_WINDOW_MS } from '@/src/ui/tokens';

import { advanceTime, pressControl } from './renderApp';

export async function pressExamButtons(...names) {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressControl(name);
  }
}
