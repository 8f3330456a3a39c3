/** The network that the equipment is on: Wi-Fi on a phone, any LAN on a computer. */
export interface LocalNetwork {
  address: string;
  mask: string;
  gateway?: string;
}

/** Android only; iOS gives an app none of these. */
export interface RadioReading {
  rssiDbm?: number;
  channel?: number;
  linkMbps?: number;
}

/** How traffic to the internet leaves the phone. */
export type InternetRoute = 'wifi' | 'cellular' | 'other' | 'none';

export interface Wifi {
  /** Undefined when not joined. Wi-Fi without internet counts as joined. */
  localNetwork(): Promise<LocalNetwork | undefined>;
  internetRoute(): Promise<InternetRoute>;
  radio(): Promise<RadioReading>;
  /**
   * Sends new sockets by Wi-Fi even where mobile data is the default route,
   * until every holder has called the function that it was given.
   */
  hold(): Promise<() => void>;
  /** Calls back when connectivity may have changed; returns the unsubscribe. */
  onChange(listener: () => void): () => void;
}
