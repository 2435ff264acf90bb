import { getRejectionReason, parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { writeSuuntoDm, writeSuuntoSdm } from '@/__tests__/support/diveImport/xmlFixtures';

function writeProfileBlob(base64) {
  return writeSuuntoDm({
    samples: '',
    extra: `<ProfileBlob>${base64}</ProfileBlob><SampleInterval>20</SampleInterval>`,
  });
}

it('reads the depths of a DM4 profile blob', () => {
  const base64 = Buffer.from(Float32Array.of(1.5, 12.25).buffer).toString('base64');
  expect(parseFirstDive(writeProfileBlob(base64)).samples).toMatchObject([
    { tS: 0, depthM: 1.5 },
    { tS: 20, depthM: 12.25 },
  ]);
});

it('rejects a profile blob that is not base64', () => {
  expect(getRejectionReason(writeProfileBlob('???'))).toBe('malformed');
});

it('reads DM5 gas changes', () => {
  const extra = `<DiveMixtures><DiveMixture><Oxygen>32</Oxygen></DiveMixture><DiveMixture><Oxygen>50</Oxygen>
    <DiveGasChanges><DiveGasChange><GasChangeTime>120</GasChangeTime></DiveGasChange></DiveGasChanges>
    </DiveMixture></DiveMixtures>`;
  expect(parseFirstDive(writeSuuntoDm({ extra })).gas.map(({ o2 }) => o2)).toEqual([0.32, 0.5]);
});

it('reads DM5 mode 3 as a freedive', () => {
  expect(parseFirstDive(writeSuuntoDm({ extra: '<Mode>3</Mode>' })).mode).toBe('freedive');
});

it('reads Dive Manager gas changes', () => {
  const extra =
    '<O2PCT>0</O2PCT><GASCHANGE><MIXTIME>120</MIXTIME><MIXVALUE>50</MIXVALUE></GASCHANGE>';
  expect(parseFirstDive(writeSuuntoSdm({ extra })).gas.map(({ o2 }) => o2)).toEqual([0.21, 0.5]);
});
