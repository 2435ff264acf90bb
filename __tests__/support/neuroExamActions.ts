// Drives the neuro exam, whose buttons ignore presses for a moment after each change of step.
import { advanceTime, pressControl } from './renderApp';

const DOUBLE_TAP_GUARD_MS = 500;

export async function pressExamButtons(...names) {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_GUARD_MS);
    await pressControl(name);
  }
}
