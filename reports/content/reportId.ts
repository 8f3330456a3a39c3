import type {IssueDetails} from '../types';

/** The id that issuing gives: `3FA91C-20270106-02`. */
export const reportIdOf = (
  jobId: string,
  {issuedAt, counter}: Pick<IssueDetails, 'issuedAt' | 'counter'>,
) =>
  [
    Array.from(jobId).slice(0, 6).join('').toUpperCase(),
    issuedAt.slice(0, 10).replace(/-/g, ''),
    String(counter).padStart(2, '0'),
  ].join('-');
