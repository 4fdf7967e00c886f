/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
}
