// Drives the file and Bluetooth import screens.
import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';

export const DIVE_QUERY =
  'SELECT start_at AS startAt, incident_id AS incidentId FROM dives JOIN dive_days ON dive_days.id = day_id';

export async function pressAndWait(name, durationMs = 1000) {
  await pressControl(name);
  await advanceTime(durationMs);
}

export async function openImport(route, options) {
  const app = await renderApp(options);
  await openRoute(route);
  return { ...app, listStoredDives: () => app.connection.execute(DIVE_QUERY) };
}
