import {useFormikContext} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/fields';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {formatCoordinates} from '../../domain/coordinates';
import {fromMetres} from '../../domain/units';
import {useApp} from '../../helpers/app';
import {useQuantity, useTranslate} from '../../helpers/locale';
import {PermissionError} from '../../platform/permissionError';
import {useAppSelector} from '../../store/hooks';
import {DeniedNotice} from '../photos/DeniedNotice';
import {messages} from './messages';
import {accuracyOf} from './pointFields';
import type {PointFields} from './pointFields';

export const LocationField: FC = () => {
  const t = useTranslate();
  const quantity = useQuantity();
  const {locator} = useApp().platform;
  const units = useAppSelector(state => state.settings.units);
  const {values, setValues} = useFormikContext<PointFields>();
  const [state, setState] = useState<'locating' | 'denied' | 'failed'>();

  const locate = async () => {
    setState('locating');
    try {
      const {accuracyM, ...place} = await locator.locate();
      const coordinates = formatCoordinates(place);
      await setValues(latest => ({
        ...latest,
        coordinates,
        fix: {coordinates, accuracyM},
      }));
      setState(undefined);
    } catch (error) {
      setState(error instanceof PermissionError ? 'denied' : 'failed');
    }
  };

  const accuracyM = accuracyOf(values);
  const distance =
    accuracyM !== undefined &&
    quantity(
      Math.ceil(fromMetres(accuracyM, units)),
      units === 'feet' ? 'ft' : 'm',
    );
  return (
    <Block header={t(messages.location)}>
      <TextField
        name="coordinates"
        content="figures"
        label={t(messages.coordinates)}
        hint={distance ? t(messages.accuracy, {distance}) : undefined}
      />
      {state === 'denied' && (
        <DeniedNotice text={t(messages['locate.denied'])} />
      )}
      {state === 'failed' && (
        <Notice tone="warning" text={t(messages['locate.failed'])} />
      )}
      <Button
        icon="aim"
        label={t(messages.locate)}
        busy={state === 'locating'}
        onPress={locate}
      />
    </Block>
  );
};
