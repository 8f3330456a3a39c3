import type {Rules} from '../../components/forms/rules';
import {bitrateRange} from '../../domain/storageGroups';

/** A camera may have no sub stream. */
export const bitrateRules = ({whole}: Rules) => ({
  mainKbps: whole(bitrateRange.min, bitrateRange.max),
  subKbps: whole(0, bitrateRange.max),
});
