// What the dev entry needs only when it runs in a browser.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';

import type { PdfDocument } from '@/src/services/PdfService';
import { fontFamily } from '@/src/ui/tokens';

import type { ScenarioSelection } from './scenario';

/** A phone build has these fonts embedded by the expo-font config plugin. */
export function loadBrowserFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.medium]: Inter_500Medium,
    [fontFamily.semiBold]: Inter_600SemiBold,
    [fontFamily.bold]: Inter_700Bold,
    [fontFamily.extraBold]: Inter_800ExtraBold,
  });
}

/** `?storage=full&pdf=fails` selects scenarios before the first frame. */
export function readScenariosFromUrl(): ScenarioSelection {
  return Object.fromEntries(new URLSearchParams(window.location.search));
}

/** Opens the document in a new tab, from which the browser can print it. */
export function openDocumentInTab({ html }: PdfDocument): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
