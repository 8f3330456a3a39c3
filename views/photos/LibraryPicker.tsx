import {useState} from 'react';
import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Waiting} from '../../components/Waiting';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {DeniedNotice} from './DeniedNotice';
import {messages} from './messages';
import {Thumbnail} from './Thumbnail';
import {useLibrary} from './useLibrary';
import {usePhotoRefusals} from './usePhotoRefusals';

interface LibraryPickerProps {
  /** How many may be chosen. Without it, one tap takes one picture. */
  room?: number;
  /** Called for each chosen picture in turn. */
  onPick(uri: string): Promise<unknown>;
}

export const LibraryPicker: FC<LibraryPickerProps> = ({room, onPick}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {tellFull, tellFailed} = usePhotoRefusals();
  const {uris, state, more} = useLibrary();
  const [chosen, setChosen] = useState<string[]>([]);
  const [added, setAdded] = useState(0);
  const [progress, setProgress] = useState<{number: number; total: number}>();

  /** Those that fail stay chosen, so that trying again adds none twice. */
  const add = async (picked: string[]) => {
    const failed: string[] = [];
    for (const [index, uri] of picked.entries()) {
      setProgress({number: index + 1, total: picked.length});
      await onPick(uri).catch(() => failed.push(uri));
    }
    if (failed.length === 0) {
      return navigation.back();
    }
    setAdded(added + picked.length - failed.length);
    setChosen(failed);
    setProgress(undefined);
    void tellFailed();
  };

  const tap = (uri: string) => {
    if (room === undefined) {
      void add([uri]);
    } else if (chosen.includes(uri)) {
      setChosen(chosen.filter(other => other !== uri));
    } else if (added + chosen.length < room) {
      setChosen([...chosen, uri]);
    } else {
      void tellFull();
    }
  };

  return (
    <Screen
      fixed
      title={t(messages['library.title'])}
      cancel={{
        label: t(common.cancel),
        onPress: () => progress || navigation.back(),
      }}
      footer={
        progress ? (
          <Meter
            label={t(messages['library.adding'], progress)}
            fraction={(progress.number - 1) / progress.total}
          />
        ) : (
          room !== undefined && (
            <Button
              kind="primary"
              label={t(messages['library.add'], {count: chosen.length})}
              disabled={chosen.length === 0}
              onPress={() => add(chosen)}
            />
          )
        )
      }>
      <FlatList
        data={uris}
        numColumns={3}
        windowSize={5}
        keyExtractor={uri => uri}
        onEndReached={() => state === 'ready' && more()}
        renderItem={({item, index}) => (
          <View style={styles.cell}>
            <Thumbnail
              uri={item}
              label={t(messages.photo, {number: index + 1})}
              checked={chosen.includes(item)}
              disabled={!!progress}
              onPress={() => tap(item)}>
              {chosen.includes(item) && (
                <Badge tone="good" label={String(chosen.indexOf(item) + 1)} />
              )}
            </Thumbnail>
          </View>
        )}
        ListFooterComponent={
          <Padded>
            {state === 'loading' && (
              <Waiting label={t(messages['library.loading'])} />
            )}
            {state === 'denied' && (
              <DeniedNotice
                text={t(messages['library.denied'])}
                onRetry={more}
              />
            )}
            {state === 'failed' && (
              <Notice
                tone="error"
                text={t(messages['library.failed'])}
                action={{label: t(common.retry), onPress: more}}
              />
            )}
            {state === 'ready' && uris.length === 0 && (
              <EmptyState
                icon="picture"
                title={t(messages['library.empty'])}
                text={t(messages['library.emptyText'])}
              />
            )}
          </Padded>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({cell: {width: '33.33%', padding: 2}});
