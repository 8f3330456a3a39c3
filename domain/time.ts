import {formatISO} from 'date-fns/formatISO';

/** A moment as stored: local time with its offset, `2027-01-06T14:30:00+03:00`. */
export const timestamp = (date: Date) => formatISO(date);

/** A local day as stored: `2027-01-06`. */
export const calendarDay = (date: Date) =>
  formatISO(date, {representation: 'date'});
