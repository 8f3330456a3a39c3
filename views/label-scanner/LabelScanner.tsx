import {useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Padded} from '../../components/layout';
import {Screen} from '../../components/Screen';
import type {AcceptedLabel, LabelFields} from '../../domain/labels/label';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {CameraProblem} from '../../platform/nativeViews';
import {CameraNotice} from './CameraNotice';
import {LabelCamera} from './LabelCamera';
import {labelMessages} from './messages';

/** Reads one label for a screen that has a serial field, so going back is the way to type. */
export const LabelScanner: FC<{onRead(label: LabelFields): void}> = ({
  onRead,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const [problem, setProblem] = useState<CameraProblem>();

  const onLabel = async ({label, doubt}: AcceptedLabel) => {
    const wanted =
      !doubt ||
      (await confirm({
        title: t(labelMessages['doubt.title']),
        text: `${t(labelMessages[`doubt.${doubt}`])}\n\n${leftToRight(label.serial)}`,
        confirm: t(labelMessages['doubt.confirm']),
      }));
    if (wanted) {
      onRead(label);
      await navigation.back();
    }
  };

  return (
    <Screen
      fixed
      title={t(labelMessages.title)}
      footer={
        <Button
          kind={problem ? 'primary' : 'secondary'}
          icon="edit"
          label={t(labelMessages.typeInstead)}
          onPress={navigation.back}
        />
      }>
      {problem ? (
        <Padded>
          <CameraNotice problem={problem} />
        </Padded>
      ) : (
        <LabelCamera onLabel={onLabel} onProblem={setProblem} />
      )}
    </Screen>
  );
};
