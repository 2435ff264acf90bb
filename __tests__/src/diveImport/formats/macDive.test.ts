import { parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { writeMacDive } from '@/__tests__/support/diveImport/xmlFixtures';

const gases =
  '<gas><oxygen>30</oxygen><duration>900</duration></gas><gas><oxygen>80</oxygen><duration>900</duration></gas>';

function parseWithSwitch(mixName) {
  const events = `<event><type>10</type><time>120</time><detail>Switched to gas: ${mixName}</detail></event>`;
  return parseFirstDive(writeMacDive({ gases, events }));
}

it.each([
  ['EAN99', { o2: 0.99, he: 0 }],
  ['Air', { o2: 0.21, he: 0 }],
  ['Tx 18/45', { o2: 0.18, he: 0.45 }],
])('reads a switch to %s', (mixName, expectedGas) => {
  expect(parseWithSwitch(mixName).gas[1]).toEqual(expectedGas);
});

it('switches by gas durations when an event names no mix', () => {
  expect(parseWithSwitch('Deco').samples.find(({ gasIdx }) => gasIdx === 1).tS).toBe(900);
});

it('converts feet to metres', () => {
  expect(parseFirstDive(writeMacDive({ units: 'Imperial' })).maxDepthM).toBe(5.639);
});
