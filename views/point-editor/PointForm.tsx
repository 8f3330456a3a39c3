import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Block, Inline} from '../../components/layout';
import {Notice} from '../../components/Notice';
import type {Point} from '../../domain/job';
import {latest} from '../../domain/jobFacts';
import {limits} from '../../domain/limits';
import {putPoint} from '../../domain/pointEdits';
import {useTranslate} from '../../helpers/locale';
import type {Translate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {discardPhotos, editJob, useJobFile} from '../../store/jobs';
import {LinkFacts} from '../link-measurement/LinkFacts';
import {VerdictBadge} from '../link-measurement/VerdictBadge';
import {PhotoStrip} from '../photos/PhotoStrip';
import type {PhotoEdit} from '../photos/PhotoStrip';
import {CameraFields} from './CameraFields';
import {LocationField} from './LocationField';
import {messages} from './messages';
import {detailsOf, fieldsOf, pointRules} from './pointFields';
import {useRoomForPoint} from './useRoomForPoint';

const unusedName = (points: Point[], t: Translate) => {
  const taken = new Set(points.map(({name}) => name));
  for (let number = points.length + 1; ; number++) {
    const name = t(messages.numbered, {number});
    if (!taken.has(name)) {
      return name;
    }
  }
};

interface PointFormProps {
  jobId: string;
  /** Need not be in the job yet. */
  pointId: string;
  /** The position that was saved just before this one. */
  previous?: string;
  onNext(savedName: string): void;
}

export const PointForm: FC<PointFormProps> = ({
  jobId,
  pointId,
  previous,
  onNext,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasRoom = useRoomForPoint();
  const file = useJobFile(jobId);
  const here = (entry: {pointId: string}) => entry.pointId === pointId;
  const point = file.points.find(({id}) => id === pointId);
  const reading = latest(file.linkReadings.filter(here));
  const [initialValues] = useState(() =>
    fieldsOf(point ?? {}, file.photos.filter(here)),
  );
  const fallbackName = point?.name ?? unusedName(file.points, t);

  const photos = useRef(initialValues.photos);
  // Whatever passed through the form and was not saved goes when the form does.
  const [handled] = useState(() => new Set<string>());
  useEffect(
    () => () => void dispatch(discardPhotos(jobId, [...handled])),
    [dispatch, jobId, handled],
  );

  const afterSaving = useRef<'close' | 'measure' | 'next'>('close');
  const form = useForm({
    initialValues,
    schema: pointRules(useRules(), t),
    async onSubmit(parsed): Promise<void> {
      const step = afterSaving.current;
      const {values} = form;
      const details = detailsOf(
        {id: pointId, name: fallbackName},
        values,
        parsed,
      );
      // Going through a large job's photos is most of a save.
      const edited =
        photos.current === initialValues.photos ? undefined : photos.current;
      await dispatch(editJob(jobId, draft => putPoint(draft, details, edited)));
      form.resetForm({values: {...values, name: details.name}});
      if (step === 'close') {
        await navigation.back();
      } else if (step === 'measure') {
        navigation.push('LinkMeasurement', {jobId, pointId});
      } else if (hasRoom(file.points.length + (point ? 0 : 1))) {
        onNext(details.name);
      }
    },
  });

  const saveThen = (step: 'measure' | 'next') => async () => {
    afterSaving.current = step;
    await form.submitForm();
    afterSaving.current = 'close';
  };

  const editPhotos = (edit: PhotoEdit) => {
    photos.current = edit(photos.current);
    photos.current.forEach(({fileUri}) => handled.add(fileUri));
    return form.setFieldValue('photos', photos.current);
  };
  const elsewhere = file.photos.filter(photo => !here(photo)).length;

  return (
    <FormScreen
      form={form}
      title={t(point ? messages['title.edit'] : messages['title.new'])}
      footer={
        <Inline>
          {!form.values.cabled && (
            <Button
              grow
              label={t(messages.measure)}
              disabled={form.isSubmitting}
              onPress={saveThen('measure')}
            />
          )}
          <Button
            grow
            kind="primary"
            label={t(messages.next)}
            disabled={form.isSubmitting}
            onPress={saveThen('next')}
          />
        </Inline>
      }>
      <Block>
        {previous !== undefined && (
          <Notice tone="good" text={t(messages.saved, {name: previous})} />
        )}
        <TextField
          name="name"
          label={t(messages.name)}
          placeholder={fallbackName}
        />
        <TextField name="notes" content="notes" label={t(messages.notes)} />
      </Block>
      <Block header={t(messages.photos)}>
        <PhotoStrip
          place={{jobId, pointId, phase: 'survey'}}
          photos={form.values.photos}
          room={limits.photosPerJob - elsewhere - form.values.photos.length}
          onEdit={editPhotos}
        />
      </Block>
      <LocationField />
      <CameraFields job={file.job} />
      {point && reading && !form.values.cabled && (
        <Block header={t(messages.link)}>
          <VerdictBadge point={{...point, cabled: false}} reading={reading} />
          <LinkFacts reading={reading} />
        </Block>
      )}
    </FormScreen>
  );
};
