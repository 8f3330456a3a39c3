import {useState} from 'react';
import type {FC} from 'react';
import {Image} from 'react-native';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Choices} from '../../components/forms/Choices';
import {Toggle} from '../../components/forms/Toggle';
import {Block} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {Photo} from '../../domain/job';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {themedStyles} from '../../helpers/theme';
import {PermissionError} from '../../platform/permissionError';
import {DeniedNotice} from './DeniedNotice';
import {messages} from './messages';

export type PhotoMarks = Partial<Pick<Photo, 'phase' | 'showsLabel'>>;

interface PhotoViewerProps {
  path: string;
  photo: Photo;
  onMark(marks: PhotoMarks): Promise<unknown>;
  onRemove(): Promise<unknown>;
}

export const PhotoViewer: FC<PhotoViewerProps> = ({
  path,
  photo: opened,
  onMark,
  onRemove,
}) => {
  const t = useTranslate();
  const styles = useLook();
  const navigation = useNavigation();
  const {confirm, saving} = useDialogs();
  const {files, pictures} = useApp().platform;
  const [photo, setPhoto] = useState(opened);
  const [copy, setCopy] = useState<'saving' | 'saved' | 'denied' | 'failed'>();

  const mark = async (marks: PhotoMarks) => {
    if (await saving(() => onMark(marks))) {
      setPhoto(shown => ({...shown, ...marks}));
    }
  };

  const copyToLibrary = () => {
    setCopy('saving');
    pictures.saveToLibrary(path).then(
      () => setCopy('saved'),
      error => setCopy(error instanceof PermissionError ? 'denied' : 'failed'),
    );
  };

  const remove = async () => {
    const confirmed = await confirm({
      title: t(messages['viewer.deleteQuestion']),
      confirm: t(common.delete),
      destructive: true,
    });
    if (confirmed && (await saving(onRemove))) {
      await navigation.back();
    }
  };

  return (
    <Screen title={t(messages['viewer.title'])}>
      <Image
        source={{uri: files.uriOf(path)}}
        resizeMode="contain"
        aria-label={t(messages['viewer.title'])}
        style={styles.picture}
      />
      <Block>
        <Choices
          label={t(messages['viewer.phase'])}
          options={['survey', 'installed'] as const}
          nameOf={phase => t(messages[`phase.${phase}`])}
          value={photo.phase}
          onChange={phase => mark({phase})}
        />
        <Toggle
          label={t(messages['viewer.showsLabel'])}
          hint={t(messages['viewer.showsLabel.hint'])}
          value={!!photo.showsLabel}
          onChange={showsLabel => mark({showsLabel})}
        />
        {copy === 'denied' && (
          <DeniedNotice text={t(messages['library.denied'])} />
        )}
        {copy === 'failed' && (
          <Notice tone="error" text={t(messages['viewer.exportFailed'])} />
        )}
        {copy === 'saved' ? (
          <Notice tone="good" text={t(messages['viewer.exported'])} />
        ) : (
          <Button
            icon="download"
            label={t(messages['viewer.export'])}
            busy={copy === 'saving'}
            onPress={copyToLibrary}
          />
        )}
        <Button
          kind="danger"
          icon="delete"
          label={t(messages['viewer.delete'])}
          onPress={remove}
        />
      </Block>
    </Screen>
  );
};

const useLook = themedStyles(colours => ({
  picture: {width: '100%', aspectRatio: 1, backgroundColor: colours.bar},
}));
