// Drives the Research tab as a user.
import { enterText, openTab, pressControl, renderApp } from './renderApp';

export async function openResearch(downloadBehaviour = 'ready') {
  const app = await renderApp({ scenarios: { 'research-download': downloadBehaviour } });
  await openTab('Research');
  return app;
}

export async function openResearchWithPack() {
  const app = await openResearch();
  await pressControl('Download the library');
  return app;
}

export async function askQuestion(question) {
  await enterText('Your question', question);
  await pressControl('Ask');
}
