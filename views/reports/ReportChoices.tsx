import type {FC} from 'react';
import {Choices} from '../../components/forms/Choices';
import {messages as forms} from '../../components/forms/messages';
import {TextBox} from '../../components/forms/TextBox';
import {Toggle} from '../../components/forms/Toggle';
import {Block} from '../../components/layout';
import {reportTypes} from '../../domain/job';
import type {ReportOptions} from '../../domain/job';
import {languageNames, languages} from '../../domain/language';
import {limits} from '../../domain/limits';
import {useTranslate} from '../../helpers/locale';
import {largePdfBytes} from '../../store/drafts';
import {messages} from './messages';
import {useFileSize} from './useFileSize';

interface ReportChoicesProps {
  options: ReportOptions;
  expectedBytes?: number;
  onChange(options: ReportOptions): void;
}

export const signerTooLong = ({signerName = ''}: ReportOptions) =>
  signerName.length > limits.lineLength;

export const ReportChoices: FC<ReportChoicesProps> = ({
  options,
  expectedBytes = 0,
  onChange,
}) => {
  const t = useTranslate();
  const fileSize = useFileSize();
  const change = (part: Partial<ReportOptions>) =>
    onChange({...options, ...part});
  const offerSmaller =
    options.includePhotos &&
    (options.smallPhotos !== undefined || expectedBytes > largePdfBytes);
  return (
    <Block>
      <Choices
        label={t(messages.type)}
        options={reportTypes}
        nameOf={type => t(messages[`type.${type}`])}
        value={options.type}
        onChange={type => change({type})}
      />
      <Choices
        label={t(messages.language)}
        options={languages}
        nameOf={language => languageNames[language]}
        value={options.language}
        onChange={language => change({language})}
      />
      <Toggle
        label={t(messages.photos)}
        value={options.includePhotos}
        onChange={includePhotos => change({includePhotos})}
      />
      {offerSmaller && (
        <Toggle
          label={t(messages.smallPhotos)}
          hint={t(messages['smallPhotos.hint'], {
            size: fileSize(largePdfBytes),
          })}
          value={!!options.smallPhotos}
          onChange={smallPhotos => change({smallPhotos})}
        />
      )}
      <TextBox
        content="name"
        label={t(messages.signer)}
        hint={t(messages['signer.hint'])}
        error={
          signerTooLong(options)
            ? t(forms.tooLong, {max: limits.lineLength})
            : undefined
        }
        value={options.signerName ?? ''}
        onChange={signerName => change({signerName})}
      />
    </Block>
  );
};
