/** Takes a list, since there may be more parts than a call can have arguments. */
export const joinBytes = (parts: readonly Uint8Array[]) => {
  const whole = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
};
