import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Block, Rows} from '../../components/layout';
import {SwipeRow} from '../../components/SwipeRow';
import type {Defect} from '../../domain/job';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {useRemoval} from '../unit/useRemoval';
import {acceptanceMessages} from './messages';

/** A description may run to pages, and a row shows how it starts. */
const opening = (text: string) =>
  text.replace(/^([^]{160}\S{0,20})[^]+$/, '$1…');

/** The defects of one position, or with no `pointId`, of the whole job. */
export const Defects: FC<{jobId: string; pointId?: string}> = ({
  jobId,
  pointId,
}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const askToRemove = useRemoval(jobId);
  const {acceptance, points} = useJobFile(jobId);
  const defects = acceptance.defects.filter(
    defect => !pointId || defect.pointId === pointId,
  );

  const detailOf = (defect: Defect) =>
    [
      !pointId && points.find(({id}) => id === defect.pointId)?.name,
      defect.dueDate &&
        t(acceptanceMessages['defect.due'], {day: leftToRight(defect.dueDate)}),
    ]
      .filter(Boolean)
      .join(' · ');

  const remove = (defect: Defect) =>
    askToRemove(
      {
        title: t(acceptanceMessages['defect.delete']),
        text: opening(defect.description),
      },
      draft => {
        draft.acceptance.defects = draft.acceptance.defects.filter(
          ({id}) => id !== defect.id,
        );
      },
    );

  return (
    <Block header={t(acceptanceMessages.defects)}>
      {defects.length > 0 && (
        <Rows>
          {defects.map(defect => (
            <SwipeRow
              key={defect.id}
              title={opening(defect.description)}
              detail={detailOf(defect)}
              onPress={() =>
                push('DefectForm', {
                  jobId,
                  pointId: defect.pointId,
                  defectId: defect.id,
                })
              }
              onDelete={() => remove(defect)}
            />
          ))}
        </Rows>
      )}
      <Button
        icon="plus"
        label={t(acceptanceMessages['defect.add'])}
        onPress={() => push('DefectForm', {jobId, pointId})}
      />
    </Block>
  );
};
