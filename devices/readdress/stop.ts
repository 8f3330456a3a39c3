export type StopReason =
  | 'otherMake'
  | 'notActivated'
  | 'notOnWifi'
  | 'outOfReach'
  | 'portClosed'
  | 'unsupported'
  | 'timeout'
  | 'wrongPassword'
  | 'locked'
  | 'loginRefused'
  | 'busy'
  | 'noPermission'
  | 'otherDevice'
  | 'unidentified'
  | 'portInUse'
  | 'refused'
  | 'ignored';

/** Why an exchange with a device ended early. */
export class Stop extends Error {
  constructor(
    readonly reason: StopReason,
    /** The device's own error code, or the MAC that answered. */
    readonly detail?: string,
  ) {
    super(reason);
    this.name = 'Stop';
  }
}

/** For reading a table that some models lack: undefined if the device refuses or has none. */
export const ifThere = <Value>(reading: Promise<Value>) =>
  reading.catch((stop: Stop) =>
    stop.reason === 'timeout' ? Promise.reject(stop) : undefined,
  );

/** After these, another try with the same login would feed the device's lockout. */
export const isLoginRefusal = (stop?: Stop) =>
  stop?.reason === 'wrongPassword' ||
  stop?.reason === 'locked' ||
  stop?.reason === 'loginRefused';
