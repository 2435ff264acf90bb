export interface PackSource {
  removePack(): Promise<void>;
}
