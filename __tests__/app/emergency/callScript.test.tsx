import { screen } from '@testing-library/react-native';

import { enterText, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function openDiverScript() {
  const app = await renderApp({ scenarios: { location: 'granted' } });
  await pressControl('Call script');
  await pressControl('Yes', 'radio');
  return app;
}

async function enterDetail(prompt, label, text) {
  await pressControl(prompt);
  await enterText(label, text);
  await pressControl('Save');
}

describe('call script', () => {
  it('opens no incident when it is only read', async () => {
    const { connection } = await renderApp({ scenarios: { location: 'granted' } });

    await pressControl('Call script');

    expect(await connection.execute('SELECT id FROM incidents')).toEqual([]);
  });

  it('switches to the diver version when the question is answered', async () => {
    await openDiverScript();

    expect(screen.getByText('This is a diving emergency.')).toBeOnTheScreen();
  });

  it('keeps chosen symptoms after a restart', async () => {
    const app = await openDiverScript();
    await pressControl('Add symptoms');
    await pressControl('Tingling', 'checkbox');
    await pressControl('Save');

    await app.restartApp();
    await pressControl('Call script');

    expect(screen.getByText('The diver has tingling.')).toBeOnTheScreen();
  });

  it('sets the onset in one tap', async () => {
    await openDiverScript();

    await pressControl(/^It began at/);
    await pressControl('30 min ago');

    expect(screen.getByText('It began at 14:02, 30 minutes ago.')).toBeOnTheScreen();
  });

  it('rejects an onset in the future', async () => {
    await openDiverScript();
    await pressControl(/^It began at/);
    await pressControl('Earlier day');

    await enterText('Picker value', '2027-01-12 10:00');
    await pressControl('Confirm picker');

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  });

  it('shows an invalid value’s error beside its field', async () => {
    await openDiverScript();

    await enterDetail('Add age', 'Age', '340');

    expect(screen.getByText('Enter a whole number from 0 to 120.')).toBeOnTheScreen();
  });

  it('saves a quick answer in one tap', async () => {
    await openDiverScript();

    await pressControl('Add gas');
    await pressControl('Nitrox 32', 'radio');

    expect(screen.getByText('Their gas was Nitrox 32.')).toBeOnTheScreen();
  });

  it('keeps typed text when its sheet is dismissed', async () => {
    await openDiverScript();
    await pressControl('Add allergies');
    await enterText('Allergies', 'Penicillin');

    await pressControl('Dismiss');

    expect(screen.getByText('Allergies: Penicillin.')).toBeOnTheScreen();
  });

  it('drops the details for a different person', async () => {
    await openDiverScript();
    await enterDetail('Add age', 'Age', '34');

    await pressControl('Different person?');
    await pressControl('Start new');

    expect(screen.getByText('Add age')).toBeOnTheScreen();
  });

  it('keeps the callback number for a different person', async () => {
    await openDiverScript();
    await enterDetail('Add your number', 'Your phone number', '+447700900123');

    await pressControl('Different person?');
    await pressControl('Start new');

    expect(screen.getByText('Call me back on +44 7700 900123.')).toBeOnTheScreen();
  });

  it("puts the kept callback number in the next incident's report", async () => {
    await openDiverScript();
    await enterDetail('Add your number', 'Your phone number', '+447700900123');
    await pressControl('Different person?');
    await pressControl('Start new');

    await openRoute('Incident');
    await pressControl('Report');

    expect(screen.getByText('+44 7700 900123')).toBeOnTheScreen();
  });

  it('keeps the typed location for a different person', async () => {
    await renderApp({ scenarios: { location: 'denied' } });
    await pressControl('Call script');
    await enterDetail('Add where you are', 'Describe where you are', 'North jetty');

    await pressControl('Different person?');
    await pressControl('Start new');

    expect(screen.getByText('My location: North jetty.')).toBeOnTheScreen();
  });

  it('saves a doctor’s note once on a double tap', async () => {
    await openDiverScript();
    await enterText('Doctor said', 'Head for port');

    await pressControl('Save');
    await pressControl('Save');

    expect(screen.getAllByText('Doctor said · 14:32')).toHaveLength(1);
  });

  it('asks before an unsaved doctor’s note is lost', async () => {
    await openDiverScript();
    await enterText('Doctor said', 'Head for port');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens on the MAYDAY call from "No signal?"', async () => {
    await renderApp();

    await pressControl('No signal? Use the radio');

    expect(screen.getByText('MAYDAY, MAYDAY, MAYDAY.')).toBeOnTheScreen();
  });
});
