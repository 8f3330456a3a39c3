import type {Rules} from '../../components/forms/rules';
import {isWholeLabel} from '../../domain/labels/readLabel';
import {cleanTyped} from '../../domain/typed';
import type {Translate} from '../../helpers/locale';
import {unitMessages} from './messages';

/** A phone number, an email address or a model, in the one spelling that prints left to right. */
export const identifierRule = (rules: Rules) =>
  rules.text().transform(cleanTyped);

/** A label names the model too, so it gets pasted here, secret and all. */
export const modelRule = (t: Translate, rules: Rules) =>
  identifierRule(rules).test(
    'model',
    t(unitMessages.wholeLabel),
    (text = '') => !isWholeLabel(text),
  );
