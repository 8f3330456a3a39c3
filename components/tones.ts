import type {Colours} from '../helpers/theme';
import type {IconName} from './Icon';

export type Tone = 'neutral' | 'good' | 'warning' | 'error';

/** Each tone has its own icon, so that state never rests on colour alone. */
export const tones: Record<
  Tone,
  {ink: keyof Colours; ground: keyof Colours; icon: IconName}
> = {
  neutral: {ink: 'text', ground: 'surface', icon: 'info-circle'},
  good: {ink: 'good', ground: 'goodGround', icon: 'check-circle'},
  warning: {ink: 'warning', ground: 'warningGround', icon: 'warning'},
  error: {ink: 'error', ground: 'errorGround', icon: 'close-circle'},
};
