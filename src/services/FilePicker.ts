// Lets the user choose files with the system's picker.
export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized one never enters memory. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy and leaves the user's own file. Never throws. */
  release(): void;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
