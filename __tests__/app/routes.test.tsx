// Visits every route of the populated app.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { listCallButtons } from '@/__tests__/support/incidentSteps';
import { advanceTime, openRoute } from '@/__tests__/support/renderApp';
import { renderPopulatedApp } from '@/__tests__/support/renderPopulatedApp';
import { navigationRef } from '@/app/navigation/navigationRef';
import { touchTarget } from '@/src/ui/tokens';

// Every route takes what it needs from these.
const ROUTE_PARAMS = {
  incidentId: 'open-incident',
  planId: 'plan-1',
  dayId: 'day-2',
  diveId: 'dive-2',
  cardKey: 'cpr-adult',
  sourceIds: ['ifrc-2025'],
  regionCode: 'EG',
};

const visits = [];

function calculateTargetHeight({ style, hitSlop = 0 }) {
  const { top = 0, bottom = 0 } =
    typeof hitSlop === 'number' ? { top: hitSlop, bottom: hitSlop } : hitSlop;
  return (StyleSheet.flatten(style)?.minHeight ?? 0) + top + bottom;
}

function listControls() {
  return screen.root
    .findAll(
      (node) => typeof node.type === 'string' && node.props.onClick && !node.props['aria-hidden'],
    )
    .map(({ props }) => ({
      label: props.accessibilityLabel,
      role: props.role ?? props.accessibilityRole,
      targetHeight: calculateTargetHeight(props),
    }));
}

async function visitRoute(expectedName, ...navigateArguments) {
  await openRoute(...navigateArguments);
  await advanceTime(1000);
  visits.push({
    expectedName,
    name: navigationRef.getCurrentRoute()?.name,
    callButtonCount: listCallButtons().length,
    controls: listControls(),
  });
  await openRoute('Tabs', { screen: 'Home' }, { pop: true });
}

beforeAll(async () => {
  await renderPopulatedApp();
  const { routeNames, routes } = navigationRef.getRootState();
  const stackRouteNames = routeNames.filter((name) => name !== 'Tabs');
  for (const name of stackRouteNames) await visitRoute(name, name, ROUTE_PARAMS);
  for (const name of routes[0].state.routeNames) await visitRoute(name, 'Tabs', { screen: name });
});

it('opens every route', () => {
  expect(visits.map(({ name }) => name)).toEqual(visits.map(({ expectedName }) => expectedName));
});

it('shows both call buttons on every route', () => {
  expect(new Set(visits.map(({ callButtonCount }) => callButtonCount))).toEqual(new Set([2]));
});

it('finds controls on every route', () => {
  expect(visits.filter(({ controls }) => controls.length === 0)).toEqual([]);
});

it('gives every control a role and a label', () => {
  const controls = visits.flatMap((visit) => visit.controls);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});

it('gives every control the minimum height', () => {
  // A tab takes its height from the tab bar.
  const controls = visits
    .flatMap((visit) => visit.controls)
    .filter(({ label }) => !label?.endsWith(' tab'));
  expect(controls.filter(({ targetHeight }) => targetHeight < touchTarget.minimum)).toEqual([]);
});
