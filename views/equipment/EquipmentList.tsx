import type {FC} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Inline} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SwipeRow} from '../../components/SwipeRow';
import type {Equipment} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {unitMessages} from '../unit/messages';
import {NetworkBadge} from '../unit/NetworkResult';
import {unitSummary} from '../unit/unitWords';
import {useRemoval} from '../unit/useRemoval';
import {equipmentMessages} from './messages';

export const EquipmentList: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const askToRemove = useRemoval(jobId);

  const remove = (item: Equipment) =>
    askToRemove(
      {title: t(equipmentMessages.delete), text: unitSummary(item)},
      draft => {
        draft.equipment = draft.equipment.filter(({id}) => id !== item.id);
      },
    );

  return (
    <Screen
      fixed
      title={t(equipmentMessages.title)}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={t(equipmentMessages.add)}
          onPress={() => push('EquipmentForm', {jobId})}
        />
      }>
      <FlatList
        data={useJobFile(jobId).equipment}
        renderItem={({item}) => (
          <SwipeRow
            title={t(unitMessages[`kind.${item.kind}`])}
            detail={unitSummary(item)}
            onPress={() => push('EquipmentForm', {jobId, equipmentId: item.id})}
            onDelete={() => remove(item)}>
            {item.networkCheck && (
              <Inline>
                <NetworkBadge result={item.networkCheck.result} />
              </Inline>
            )}
          </SwipeRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="hdd"
            title={t(equipmentMessages['empty.title'])}
            text={t(equipmentMessages['empty.text'])}
          />
        }
      />
    </Screen>
  );
};
