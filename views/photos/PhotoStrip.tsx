import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Block, Inline} from '../../components/layout';
import type {Photo} from '../../domain/job';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {space} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {photoPath} from '../../store/job-storage/photoFiles';
import {discardPhotos} from '../../store/jobs';
import {importPhoto} from '../../store/photos';
import type {PhotoPlace, PictureSource} from '../../store/photos';
import {messages} from './messages';
import type {PhotoMarks} from './PhotoViewer';
import {Thumbnail} from './Thumbnail';
import {usePhotoRefusals} from './usePhotoRefusals';

export type PhotoEdit = (photos: Photo[]) => Photo[];

interface PhotoStripProps {
  /** Where a new photo belongs. */
  place: PhotoPlace;
  photos: Photo[];
  /** How many more photos the job can take. */
  room: number;
  /** Applies the edit to the latest photos; it is called long after the render that gave it. */
  onEdit(edit: PhotoEdit): Promise<unknown>;
}

export const PhotoStrip: FC<PhotoStripProps> = ({
  place,
  photos,
  room,
  onEdit,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {files} = useApp().platform;
  const {tellFull} = usePhotoRefusals();
  const pathOf = (photo: Photo) => photoPath(files, place.jobId, photo);

  const add = async (source: PictureSource) => {
    const photo = await dispatch(importPhoto(place, source));
    try {
      await onEdit(all => [...all, photo]);
    } catch (error) {
      await dispatch(discardPhotos(place.jobId, [photo.fileUri]));
      throw error;
    }
  };
  const take = () =>
    navigation.push('PhotoCapture', {
      room,
      onPhoto: uri => add({uri, fresh: true}),
    });
  const pick = () =>
    navigation.push('LibraryPicker', {
      room,
      onPick: uri => add({uri, fresh: false}),
    });
  const view = (photo: Photo) =>
    navigation.push('PhotoViewer', {
      photo,
      path: pathOf(photo),
      onMark: (marks: PhotoMarks) =>
        onEdit(all =>
          all.map(each => (each.id === photo.id ? {...each, ...marks} : each)),
        ),
      onRemove: () => onEdit(all => all.filter(({id}) => id !== photo.id)),
    });

  return (
    <Block>
      {photos.length > 0 && (
        <>
          <FlatList
            horizontal
            data={photos}
            keyboardShouldPersistTaps="handled"
            renderItem={({item, index}) => (
              <View style={styles.cell}>
                <Thumbnail
                  uri={files.uriOf(pathOf(item))}
                  label={t(messages.photo, {number: index + 1})}
                  onPress={() => view(item)}>
                  {item.showsLabel && (
                    <Badge tone="warning" label={t(messages.label)} />
                  )}
                  {item.phase !== place.phase && (
                    <Badge label={t(messages[`phase.${item.phase}`])} />
                  )}
                </Thumbnail>
              </View>
            )}
          />
          <AppText kind="small" colour="muted">
            {t(messages.labelHint)}
          </AppText>
        </>
      )}
      <Inline>
        <Button
          grow
          icon="camera"
          label={t(messages.take)}
          onPress={room > 0 ? take : tellFull}
        />
        <Button
          grow
          icon="picture"
          label={t(messages.pick)}
          onPress={room > 0 ? pick : tellFull}
        />
      </Inline>
    </Block>
  );
};

const styles = StyleSheet.create({cell: {width: 112, marginEnd: space.s}});
