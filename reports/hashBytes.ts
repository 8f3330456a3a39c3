import type {Files} from '../platform/files';

/** By way of a file: the host hashes natively, and a phone's engine has no JIT. */
export const hashBytes = async (files: Files, bytes: Uint8Array) => {
  const path = `${files.cacheDir}/hashing-${Math.random().toString(36).slice(2)}`;
  try {
    await files.writeBytes(path, bytes);
    return await files.sha256(path);
  } finally {
    await files.remove(path);
  }
};
