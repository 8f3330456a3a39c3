export interface Fix {
  lat: number;
  lon: number;
  accuracyM?: number;
}

export interface Locator {
  /** Asks for permission when needed, and rejects with a PermissionError. */
  locate(): Promise<Fix>;
}
