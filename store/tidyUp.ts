/** For housekeeping that a later run repeats, so that its failure must fail nothing else. */
export const tidyUp = (work: Promise<unknown>) =>
  work.then(
    () => {},
    () => {},
  );
