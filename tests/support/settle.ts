import {measuringFault} from '../../services/measuring/fault';

/** Runs the fake timers until `work` ends: its result or fault, and how long it took. */
export const settle = async (work: Promise<unknown>) => {
  const start = performance.now();
  const outcome = work
    .then(
      (result: any) => ({result, fault: undefined}),
      error => ({result: undefined, fault: measuringFault(error)}),
    )
    .then(ended => ({...ended, ms: performance.now() - start}));
  await jest.runAllTimersAsync();
  return outcome;
};
