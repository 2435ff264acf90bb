import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openRoute,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';
import {
  askQuestion,
  openResearch,
  openResearchWithPack,
} from '@/__tests__/support/researchScreen';

const ONSET_QUESTION = 'How soon after a dive do symptoms start?';
const ONSET_SENTENCE = 'Symptoms typically start between 15 minutes and 12 hours after the dive.';

describe('download', () => {
  it('shows the size and progress', async () => {
    await openResearch('slow');
    await pressControl('Download the library');
    await advanceTime(19_000);
    expect(screen.getByText('2.1 MB of 4.2 MB')).toBeVisible();
  });

  it('continues while another tab is open', async () => {
    await openResearch('slow');
    await pressControl('Download the library');
    await openTab('Emergency');
    await advanceTime(41_000);
    await openTab('Research');
    expect(screen.getByText('Try asking')).toBeVisible();
  });

  it('can be cancelled', async () => {
    await openResearch('slow');
    await pressControl('Download the library');
    await advanceTime(2000);
    await pressControl('Cancel the download');
    expect(screen.getByRole('button', { name: 'Download the library' })).toBeEnabled();
  });

  it('explains a Wi-Fi sign-in page', async () => {
    await openResearch('captive-portal');
    await pressControl('Download the library');
    expect(screen.getByText(/sign-in page/)).toBeVisible();
  });

  it('succeeds on Retry once the phone is online', async () => {
    const app = await openResearch('offline');
    await pressControl('Download the library');
    await app.changeScenarios({ 'research-download': 'ready' });
    await pressControl('Retry');
    expect(screen.getByText('Try asking')).toBeVisible();
  });

  it('answers a question that was asked before it', async () => {
    await openResearch();
    await askQuestion(ONSET_QUESTION);
    await pressControl('Download the library');
    expect(screen.getByText(ONSET_SENTENCE)).toBeVisible();
  });

  it('is replaced by an explanation in a build with no address', async () => {
    await openResearch('no-address');
    expect(screen.getByText('No library in this version')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download the library' })).toBeNull();
  });
});

describe('installed pack', () => {
  it('is not read at launch', async () => {
    const app = await renderApp();
    const readSpy = jest.spyOn(app.services.packSource, 'readPack');
    await app.restartApp();
    expect(readSpy).not.toHaveBeenCalled();
  });

  it('answers offline after a restart', async () => {
    const app = await openResearchWithPack();
    await app.changeScenarios({ 'research-download': 'offline' });
    await app.restartApp();
    await openTab('Research');
    await askQuestion(ONSET_QUESTION);
    expect(screen.getByText(ONSET_SENTENCE)).toBeVisible();
  });

  it('lists its papers', async () => {
    await openResearchWithPack();
    await pressControl('Papers and download');
    expect(screen.getByText('Hypothermia at sea')).toBeVisible();
  });

  it('is said to work still after a failed update', async () => {
    const app = await openResearchWithPack();
    await app.changeScenarios({ 'research-download': 'storage-full' });
    await pressControl('Papers and download');
    await pressControl('Update');
    expect(screen.getByText(/not enough room.*already have still works/)).toBeVisible();
  });

  it('can be removed', async () => {
    await openResearchWithPack();
    await pressControl('Papers and download');
    await pressControl('Remove the library');
    await pressControl('Remove');
    expect(screen.getByText('Take the research with you')).toBeVisible();
  });
});

describe('Delete all data', () => {
  async function deleteAllData() {
    await openRoute('Settings');
    await pressControl(/^Delete all data/);
    await pressControl('Delete everything');
  }

  it('removes the pack', async () => {
    await openResearchWithPack();
    await deleteAllData();
    await openTab('Research');
    expect(screen.getByText('Take the research with you')).toBeVisible();
  });

  it('stops a download in progress', async () => {
    await openResearch('slow');
    await pressControl('Download the library');
    await deleteAllData();
    await advanceTime(41_000);
    await openTab('Research');
    expect(screen.getByText('Take the research with you')).toBeVisible();
  });
});

describe('questions', () => {
  let app;

  beforeEach(async () => {
    app = await openResearchWithPack();
  });

  it('says what the library does not answer before any question', () => {
    expect(screen.getByText('Medicines and doses')).toBeVisible();
  });

  it('shows a quotation with its heading, neighbours and reference', async () => {
    await pressControl(ONSET_QUESTION);
    expect(screen.getByRole('heading', { name: 'Time of onset' })).toBeVisible();
    expect(
      screen.getByText('They occasionally start later, above all after a flight.'),
    ).toBeVisible();
    expect(
      screen.getByText(/^Sample text\. Recognising decompression illness\..*2027/),
    ).toBeVisible();
  });

  it('says how it read a misspelt word', async () => {
    await askQuestion('signs of hypothermea');
    expect(screen.getByText(/“hypothermea” as “hypothermia”/)).toBeVisible();
  });

  it('lists the topics when it cannot answer', async () => {
    await askQuestion('best reefs in Belize');
    expect(screen.getByText("The library can't answer this")).toBeVisible();
    expect(screen.getByText('Jellyfish stings')).toBeVisible();
  });

  it('offers the first-aid cards when it cannot answer', async () => {
    await askQuestion('one pupil bigger than the other');
    expect(screen.getByRole('button', { name: /^All first-aid cards/ })).toBeVisible();
  });

  it('removes the answer when the question is edited', async () => {
    await askQuestion(ONSET_QUESTION);
    await enterText('Your question', 'How soon');
    expect(screen.queryByText(ONSET_SENTENCE)).toBeNull();
  });

  it('offers the hotline for present symptoms', async () => {
    await askQuestion('my legs are tingling after the dive');
    const [, hotlineRow] = screen.getAllByRole('button', { name: /^Call dive hotline/ });
    fireEvent.press(hotlineRow);
    await advanceTime(0);
    expect(app.services.dialer.dialedNumbers).toHaveLength(1);
  });

  it('offers the matching card for present symptoms', async () => {
    await askQuestion('my legs are tingling after the dive');
    expect(screen.getByRole('button', { name: /Decompression illness/ })).toBeVisible();
  });
});
