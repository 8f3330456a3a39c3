/** A hand that shakes loses a code for a moment; this long means that it was taken away. */
const goneAfterMs = 2000;

/** Remembers the serials that were dealt with, for as long as the camera keeps seeing them. */
export const createLabelsInView = (nowMs: () => number) => {
  const lastSeen = new Map<string, number>();
  const dealtWith = (serials: readonly string[]) =>
    serials.forEach(serial => lastSeen.set(serial, nowMs()));
  return {
    dealtWith,
    /** Notes what a frame shows, and gives the serials that are still there from before. */
    lingering(serials: readonly string[]) {
      const still = serials.filter(
        serial => nowMs() - (lastSeen.get(serial) ?? -Infinity) < goneAfterMs,
      );
      dealtWith(still);
      return still;
    },
  };
};
