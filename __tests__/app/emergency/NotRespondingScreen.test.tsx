import { screen } from '@testing-library/react-native';

import {
  answerBreathingQuestion,
  getCounter,
  renderAppWithHandsOnlyDefault,
} from '@/__tests__/support/cprScreens';
import { pressControl, renderApp } from '@/__tests__/support/renderApp';

describe('Not responding?', () => {
  it('starts with 5 breaths for someone from the water', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    expect(getCounter().getByText('5 breaths')).toBeOnTheScreen();
  });

  it('asks the age of someone from the water', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    expect(screen.getByRole('heading', { name: 'Adult, child or baby?' })).toBeOnTheScreen();
  });

  it('gives the breath cue for the age that was answered', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('Baby');
    expect(screen.getByText(/over their mouth and nose/)).toBeOnTheScreen();
  });

  it('skips the opening breaths on "Start compressions"', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('Start compressions');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('changes to hands-only for a rescuer who cannot give breaths', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('I can’t give breaths');
    expect(screen.getByRole('radio', { name: 'Hands-only' })).toBeChecked();
  });

  it('starts with compressions for an adult who collapsed', async () => {
    await renderApp();
    await answerBreathingQuestion('No: an adult collapsed');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('starts in 30:2 when the default is hands-only', async () => {
    await renderAppWithHandsOnlyDefault();
    await answerBreathingQuestion('No: an adult collapsed');
    expect(screen.getByRole('radio', { name: '30:2' })).toBeChecked();
  });

  it('opens the recovery position for someone who is breathing', async () => {
    await renderApp();
    await answerBreathingQuestion('Yes');
    expect(screen.getByRole('heading', { name: 'Recovery position' })).toBeOnTheScreen();
  });
});
