import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import {
  advanceTime,
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { App } from '@/app/App';
import { createStandInServices } from '@/dev/createStandInServices';

const IN_EGYPT = { location: 'granted', position: 'egypt' };

function getButton(name) {
  return screen.getByRole('button', { name });
}

function selectEvents({ connection }, kind) {
  return connection.execute('SELECT ref_id, text FROM events WHERE kind = ?', [kind]);
}

async function chooseRegion(name) {
  await openRoute('RegionPicker');
  await enterText('Search regions', name);
  await pressControl(name);
}

describe('call bar while every asynchronous service hangs', () => {
  const hangForever = () => new Promise(() => undefined);

  function renderWithHangingServices() {
    jest.useFakeTimers();
    const standIns = createStandInServices({
      databaseDriver: {},
      createUuid: () => crypto.randomUUID(),
    });
    const services = { ...standIns, openSystemSettings: hangForever };
    for (const [name, service] of Object.entries(standIns)) {
      if (name === 'clock' || typeof service !== 'object') continue;
      services[name] = Object.fromEntries(
        Object.keys(service).map((key) => [key, jest.fn(hangForever)]),
      );
    }
    render(<App services={services} />);
    return services;
  }

  it('shows both call buttons in the first render', () => {
    renderWithHangingServices();

    expect(getButton('Call local emergency, 112')).toBeOnTheScreen();
    expect(getButton('Call dive hotline, +1 919 684 9111')).toBeOnTheScreen();
  });

  it('dials within the tap', () => {
    const { dialer } = renderWithHangingServices();

    fireEvent.press(getButton('Call local emergency, 112'));

    expect(dialer.dialNumber).toHaveBeenCalledWith('112');
  });

  it('asks for no permission at launch', () => {
    expect(renderWithHangingServices().location.requestAccess).not.toHaveBeenCalled();
  });
});

describe('region', () => {
  it('follows the position after "Use my location"', async () => {
    await renderApp();

    await pressControl('Use my location');

    expect(getButton('Call local emergency, 123')).toBeOnTheScreen();
    expect(getButton('Call dive hotline, +39 06 4211 5685')).toBeOnTheScreen();
  });

  it('survives a restart with no GPS, labelled with the age of the fix', async () => {
    const app = await renderApp({ scenarios: IN_EGYPT });
    await app.changeScenarios({ position: 'no-fix' });
    jest.setSystemTime(Date.now() + 3 * 3_600_000);

    await app.restartApp();

    expect(screen.getByText('Egypt · location 3 hours ago')).toBeOnTheScreen();
  });

  it('keeps a chosen region after a restart', async () => {
    const app = await renderApp();
    await chooseRegion('Australia');

    await app.restartApp();

    expect(getButton('Call local emergency, 000')).toBeOnTheScreen();
  });

  it('returns to the position on "Automatic"', async () => {
    await renderApp({ scenarios: IN_EGYPT });
    await chooseRegion('Australia');

    await pressControl('Change region');
    await pressControl(/^Automatic/);

    expect(getButton('Call local emergency, 123')).toBeOnTheScreen();
  });

  it('dials the region of the fix in one tap when the override differs', async () => {
    const { services } = await renderApp({ scenarios: IN_EGYPT });
    await chooseRegion('Australia');
    await pressControl('Call script');

    await pressControl('You seem to be in Egypt');

    expect(services.dialer.dialedNumbers).toEqual(['123']);
  });

  it('switches to the neighbour near a border', async () => {
    await renderApp({ scenarios: { location: 'granted', position: 'near-border' } });

    await pressControl('Switch to Saudi Arabia');

    expect(screen.getByText('Saudi Arabia · chosen by you')).toBeOnTheScreen();
  });

  it.each([
    ['maldives', 'Unconfirmed number'],
    ['antarctica', 'No local number. May not work'],
    ['high-seas', 'Does not work everywhere'],
  ])('warns on the button at position %s', async (position, expectedWarning) => {
    await renderApp({ scenarios: { location: 'granted', position } });

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('has the other numbers one tap from the compact bar', async () => {
    await renderApp({ scenarios: { location: 'granted', position: 'maldives' } });
    await pressControl('Location');

    await pressControl(/^Other numbers/);

    expect(getButton('Call sea rescue, 191')).toBeOnTheScreen();
  });
});

describe('short screen', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('keeps only the call buttons while the keyboard is open', async () => {
    await renderApp({ scenarios: IN_EGYPT });
    await pressControl('Call script');

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 308, height: 260 } }),
    );
    await advanceTime(0);

    expect(getButton('Call local emergency, 123')).toBeOnTheScreen();
    expect(screen.queryByText('Egypt · from your location')).toBeNull();
  });
});

describe('active plan', () => {
  async function launchWithPlan() {
    const app = await renderApp();
    await seedPlan(app, {
      isActive: true,
      name: 'Day boat',
      siteOrVessel: 'Sea Hawk',
      regionCode: 'EG',
      localNumber: '5550123',
      radioChannel: '72',
    });
    return app;
  }

  it('puts its own number in the bar', async () => {
    await launchWithPlan();

    expect(getButton('Call local emergency, 555 0123')).toBeOnTheScreen();
  });

  it('is named in the compact bar', async () => {
    await launchWithPlan();

    await pressControl('Location');

    expect(screen.getByText('Egypt · plan: Day boat')).toBeOnTheScreen();
  });

  it('leaves the bundled number one tap away', async () => {
    const { services } = await launchWithPlan();

    await pressControl('Egypt emergency');

    expect(services.dialer.dialedNumbers).toEqual(['123']);
  });

  it('names its vessel in the radio call', async () => {
    await launchWithPlan();

    await pressControl('No signal? Use the radio');

    expect(screen.getByText('This is Sea Hawk, Sea Hawk, Sea Hawk.')).toBeOnTheScreen();
  });

  it('does not replace channel 16 with its working channel', async () => {
    await launchWithPlan();

    await pressControl('No signal? Use the radio');

    expect(screen.getByText('VHF channel 16')).toBeOnTheScreen();
  });
});

describe('plan left in use from a trip to another region', () => {
  async function launchInAustralia() {
    const app = await renderApp({ scenarios: { location: 'granted', position: 'australia' } });
    await seedPlan(app, { isActive: true });
    return app;
  }

  it('is questioned in the radio call', async () => {
    await launchInAustralia();

    await pressControl('No signal? Use the radio');

    expect(screen.getByText('Are you on MV Blue Heron?')).toBeOnTheScreen();
  });

  it('leaves the radio call in one tap, even after an incident has recorded it', async () => {
    await launchInAustralia();
    await pressControl('You seem to be in Australia');
    await pressControl('No signal? Use the radio');

    await pressControl('No, stop using that plan');

    expect(screen.queryByText(/MV Blue Heron/)).toBeNull();
  });

  it('leaves no override behind after a switch back to its region', async () => {
    const app = await launchInAustralia();
    await pressControl('Switch to Australia');
    await app.changeScenarios({ position: 'egypt' });

    await pressControl('Switch to Egypt');
    await pressControl('Settings');

    expect(getButton('Region, Automatic')).toBeOnTheScreen();
  });
});

describe('dialling', () => {
  it.each([
    [/^Call dive hotline/, { ref_id: 'hotline', text: 'Dive hotline, +1 919 684 9111' }],
    [/^Call sea rescue/, { ref_id: 'emergency', text: 'Sea rescue, 191' }],
  ])('logs %s to a new incident', async (name, expectedEvent) => {
    const app = await renderApp({ scenarios: { location: 'granted', position: 'maldives' } });

    await pressControl(name);

    expect(await selectEvents(app, 'call')).toEqual([expectedEvent]);
  });

  it('logs a double tap once', async () => {
    const app = await renderApp();

    await pressControl(/^Call local emergency/);
    await pressControl(/^Call local emergency/);

    expect(await selectEvents(app, 'call')).toHaveLength(1);
  });

  it('works when storage is full', async () => {
    const app = await renderApp();
    await app.changeScenarios({ storage: 'full' });

    await pressControl(/^Call local emergency/);

    expect(app.services.dialer.dialedNumbers).toEqual(['112']);
  });

  it('repeats the number when the dialler fails', async () => {
    await renderApp({ scenarios: { dialer: 'fails' } });

    await pressControl(/^Call dive hotline/);

    expect(screen.getByText('The call did not start')).toBeOnTheScreen();
    expect(screen.getAllByText('+1 919 684 9111')).toHaveLength(2);
  });

  it('records no call when the dialler fails', async () => {
    const app = await renderApp({ scenarios: { dialer: 'fails' } });

    await pressControl(/^Call local emergency/);

    expect(await selectEvents(app, 'call')).toEqual([]);
  });
});
