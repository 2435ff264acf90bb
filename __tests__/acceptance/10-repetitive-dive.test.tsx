import { screen } from '@testing-library/react-native';

import { referenceCases } from '@/__tests__/src/decompression/referenceCases';
import { createRecordedDive } from '@/__tests__/support/diveFixtures';
import { openDive, renderDiveLog } from '@/__tests__/support/diveScreens';
import { NITROGEN_COEFFICIENTS } from '@/src/decompression/zhl16c';

const SATURATION_BAR = 0.7509345;
const { dives, expected } = referenceCases.find(({ id }) => id === 'repetitive-air-1h-gap');

describe('acceptance 10: two imported dives 1 h apart', () => {
  it('starts the second from the first’s tissues off-gassed for 1 h', async () => {
    await renderDiveLog(
      dives.map(({ startAt, samples }) =>
        createRecordedDive(
          samples.map(({ tS, depthM }) => [tS, depthM]),
          { startAt: startAt.replace('Z', '') },
        ),
      ),
    );

    await openDive('Mon 1 Jun 2026', 2);

    expected[0].tissuesAtSurface.forEach(({ n2 }, index) => {
      const remainingFraction = 0.5 ** (60 / NITROGEN_COEFFICIENTS[index].halfTimeMin);
      const expectedBar = SATURATION_BAR + (n2 - SATURATION_BAR) * remainingFraction;
      expect(screen.getByLabelText(new RegExp(`^Compartment ${index + 1} `))).toHaveAccessibleName(
        new RegExp(`At start: ${expectedBar.toFixed(2)} bar`),
      );
    });
  });
});
