// Reads text aloud with the phone's own voice.
export interface Speech {
  /** Interrupts earlier speech. Resolves when finished or stopped; rejects if the engine fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}
