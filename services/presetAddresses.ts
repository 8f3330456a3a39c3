export interface ServiceAddresses {
  /** The folder of a LibreSpeed server's backend. Empty for none. */
  speedTest: string;
  /** A server that speaks the contract in docs/warranty-service.md. Empty for none. */
  warranty: string;
}

/** A publisher may fill these in. An address set in Settings comes first. */
export const presetAddresses: ServiceAddresses = {speedTest: '', warranty: ''};
