import type {Rules} from '../../components/forms/rules';

const mostKbps = 100000;

/** A figure below 32 was meant as Mbps. A camera may have no sub stream. */
export const bitrateRules = ({whole}: Rules) => ({
  mainKbps: whole(32, mostKbps),
  subKbps: whole(0, mostKbps),
});
