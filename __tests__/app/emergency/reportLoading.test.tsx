// In a file of its own, because any test that shares a PDF fills require.cache.
import { startIncident } from '@/__tests__/support/incidentSteps';
import { pressControl, renderApp } from '@/__tests__/support/renderApp';

function listEvaluatedPdfModules() {
  const pathPattern = /src\/decompression\/|node_modules\/mustache\//;
  return Object.keys(require.cache).filter((path) => pathPattern.test(path));
}

it('evaluates the template and the decompression model only on Share PDF', async () => {
  await renderApp();
  // The sample-dives stand-in evaluates the default gradient factors.
  const launchModules = listEvaluatedPdfModules();

  await startIncident();
  await pressControl('Report');
  expect(listEvaluatedPdfModules()).toEqual(launchModules);

  await pressControl('Share PDF');
  expect(listEvaluatedPdfModules()).not.toEqual(launchModules);
});
