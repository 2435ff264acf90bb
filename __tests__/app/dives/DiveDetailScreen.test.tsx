import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createRecordedDive,
  createSquareDive,
  scheduleAfter,
} from '@/__tests__/support/diveFixtures';
import { openDive, renderDiveLog } from '@/__tests__/support/diveScreens';
import { advanceTime, pressControl } from '@/__tests__/support/renderApp';

async function openLastDive(...dives) {
  await renderDiveLog(dives);
  await openDive('Mon 1 Jun 2026', dives.length);
}

async function dragChart(gestureTestId, x) {
  await advanceTime(0);
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), [{ x }, { x }]));
}

describe('profile', () => {
  it('reads out time, depth and ceiling where it is touched', async () => {
    await openLastDive(createSquareDive(30, 20));
    await dragChart('profile-scrub', 5000);
    expect(screen.getByText('20:00 · 0 m · ceiling 0.6 m')).toBeOnTheScreen();
  });

  it('lets a screen reader step through it', async () => {
    await openLastDive(createSquareDive(18, 40));
    fireEvent(screen.getByLabelText(/^Dive profile/), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByLabelText(/^Dive profile/)).toHaveAccessibilityValue({
      text: '2:00 · 18 m',
    });
  });

  it.each([
    ['Above your chosen GF ceiling', createSquareDive(30, 20)],
    ['Beyond the model’s limit', createSquareDive(25, 45)],
  ])('reports "%s"', async (expectedTitle, dive) => {
    await openLastDive(dive);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('lists a gas switch', async () => {
    const waypoints = [
      [0, 0],
      [120, 40],
      [900, 40],
      [1030, 21, { gasIdx: 1 }],
      [1800, 0, { gasIdx: 1 }],
    ];
    await openLastDive(
      createRecordedDive(waypoints, {
        gas: [
          { o2: 0.21, he: 0.35 },
          { o2: 0.5, he: 0 },
        ],
      }),
    );
    expect(screen.getByText('Nitrox 50 at 21 m, after 17:10')).toBeOnTheScreen();
  });

  it('labels a hand-entered profile as a worst-case shape', async () => {
    await openLastDive(createSquareDive(18, 40));
    expect(screen.getByText(/^Worst-case shape/)).toBeOnTheScreen();
  });
});

it('shows the values of the compartment that is touched', async () => {
  await openLastDive(createSquareDive(18, 45));
  await dragChart('compartment-scrub', 1);
  expect(screen.getByText('1.99 bar')).toBeOnTheScreen();
});

it('shows the safety-stop note from 10 m', async () => {
  await openLastDive(createSquareDive(10, 40));
  expect(screen.getByText('Safety stop')).toBeOnTheScreen();
});

describe('DCS figure', () => {
  it.each([
    ['about 1 in 100', createSquareDive(18, 45)],
    [/lighter than in the dives studied/, createSquareDive(8, 40)],
  ])('shows %s with the population caption', async (expectedText, dive) => {
    await openLastDive(dive);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/^A population rate for similar dives/)).toBeOnTheScreen();
  });

  it('links to its source', async () => {
    await openLastDive(createSquareDive(18, 45));
    await pressControl('About this figure');
    expect(screen.getByText(/doi:10\.5603\/imh\.108038/)).toBeOnTheScreen();
  });
});

describe('unknown gas', () => {
  const gaugeDive = createSquareDive(18, 45, { mode: 'gauge', source: 'file' });

  it('says why a gauge dive has no analysis', async () => {
    await openLastDive(gaugeDive);
    expect(screen.getByText(/gauge mode/)).toBeOnTheScreen();
    expect(screen.queryByText('Tissues at surfacing')).toBeNull();
  });

  it('says that the next dive’s loading is incomplete, in place of a DCS figure', async () => {
    await openLastDive(gaugeDive, scheduleAfter(gaugeDive, 2, createSquareDive(18, 45)));
    expect(screen.getByText('Loading is incomplete')).toBeOnTheScreen();
    expect(screen.queryByText(/1 in \d/)).toBeNull();
  });

  it('shows only the profile of a freedive', async () => {
    await openLastDive(
      createRecordedDive(
        [
          [0, 0],
          [30, 20],
          [55, 0],
        ],
        { mode: 'freedive', gas: [] },
      ),
    );
    expect(screen.queryByText(/Tissues|DCS|Safety stop/)).toBeNull();
  });
});
