// Downloads the research pack and keeps its file. This is the app's only use of the network.
export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the server sends no Content-Length. */
  totalBytes: number | null;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Its last call reports the size of the complete file. */
  onProgress: (progress: DownloadProgress) => void;
}

export interface PackSource {
  /** False in a build that was given no HTTPS address for the pack. */
  hasAddress(): boolean;
  /** Leaves the installed pack as it is. Rejects when `signal` aborts. */
  downloadTemporaryFile(options: DownloadOptions): Promise<void>;
  readTemporaryFile(): Promise<string>;
  /** Renames the temporary file, which replaces the installed pack. */
  installTemporaryFile(): Promise<void>;
  discardTemporaryFile(): Promise<void>;
  /** Resolves to null when no pack is installed. */
  readPack(): Promise<string | null>;
  /** Deletes the installed pack and any temporary file. */
  removePack(): Promise<void>;
}
