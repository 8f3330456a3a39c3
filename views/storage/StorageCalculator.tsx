import type {FC} from 'react';
import {ValidationError} from 'yup';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Choices} from '../../components/forms/Choices';
import {useRules} from '../../components/forms/rules';
import {TextBox} from '../../components/forms/TextBox';
import {Block, Rows} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SwipeRow} from '../../components/SwipeRow';
import {leftToRight} from '../../domain/language';
import {
  bitrateOf,
  diskRangeTb,
  retentionRange,
  storageModes,
} from '../../domain/storage';
import {codecName} from '../../domain/storageGroups';
import type {CameraGroup} from '../../domain/storageGroups';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {storageInputChanged} from '../../store/cameraGroups';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {StorageResult} from './StorageResult';
import {useDeleteGroup} from './useDeleteGroup';

const summaryOf = (group: CameraGroup) =>
  leftToRight(
    `${group.channels} × ${group.resolution} · ${codecName(group.codec)} · ${group.fps}\u00a0fps · ${bitrateOf(group)}\u00a0kbps`,
  );

/** The days or the disk size, whichever the mode starts from. */
const useGiven = () => {
  const rules = useRules();
  const inputs = useAppSelector(state => state.cameraGroups);
  const field = inputs.mode === 'disk' ? 'days' : 'diskTb';
  const rule =
    field === 'days'
      ? rules.whole(retentionRange.min, retentionRange.max)
      : rules.decimal(diskRangeTb.min, diskRangeTb.max);
  const typed = inputs[field];
  try {
    return {
      field,
      typed,
      value: rule.required(rules.required).validateSync(typed),
    } as const;
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return {field, typed, error: error.message} as const;
  }
};

export const StorageCalculator: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteGroup = useDeleteGroup();
  const {mode, groups} = useAppSelector(state => state.cameraGroups);
  const {field, typed, value, error} = useGiven();
  return (
    <Screen
      title={t(messages.title)}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={t(messages.add)}
          onPress={() => navigation.push('CameraGroupForm')}
        />
      }>
      <Block>
        <Choices
          label={t(messages.mode)}
          options={storageModes}
          nameOf={option => t(messages[`mode.${option}`])}
          value={mode}
          onChange={next => dispatch(storageInputChanged({mode: next}))}
        />
        <TextBox
          required
          label={t(messages[`given.${field}`])}
          content={field === 'days' ? 'whole' : 'decimal'}
          value={typed}
          error={error}
          onChange={text => dispatch(storageInputChanged({[field]: text}))}
        />
      </Block>
      {groups.length === 0 ? (
        <EmptyState
          icon="video-camera"
          title={t(messages['empty.title'])}
          text={t(messages['empty.text'])}
        />
      ) : (
        <>
          {value !== undefined && (
            <StorageResult groups={groups} mode={mode} given={value} />
          )}
          <Block header={t(messages.groups)}>
            <Rows>
              {groups.map(group => (
                <SwipeRow
                  key={group.id}
                  title={group.name}
                  detail={summaryOf(group)}
                  onPress={() => navigation.push('CameraGroupForm', {group})}
                  onDelete={() => deleteGroup(group)}
                />
              ))}
            </Rows>
          </Block>
        </>
      )}
    </Screen>
  );
};
