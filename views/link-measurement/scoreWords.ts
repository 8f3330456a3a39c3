import {leftToRight} from '../../domain/language';
import type {LinkScore} from '../../domain/linkScore';
import type {Translate} from '../../helpers/locale';
import {messages} from './messages';

export const scoreText = ({min, max}: LinkScore) =>
  leftToRight(min === max ? `${max}` : `${min}–${max}`);

export const missingText = (t: Translate, {missing}: LinkScore) =>
  missing.length === 0
    ? undefined
    : t(messages.missing, {
        items: missing
          .map(item => t(messages[`item.${item}`]))
          .join(`${t(messages.comma)} `),
      });
