import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import {serialOf} from '../../domain/handover/unit';
import type {JobFile, Point} from '../../domain/job';
import {removePoint} from '../../domain/pointEdits';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch} from '../../store/hooks';
import {editJob, peekJob} from '../../store/jobs';
import {messages} from './messages';

/** Asks first, naming what would go with the position. */
export const useDeletePoint = (jobId: string, {id, name}: Point) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm, saving} = useDialogs();

  const consequences = (file: JobFile) => {
    const here = ({pointId}: {pointId?: string}) => pointId === id;
    const counts = {
      photos: file.photos.filter(here).length,
      readings: file.linkReadings.filter(here).length,
      replacements: file.replacements.filter(here).length,
    };
    const lost = [
      ...file.handovers.filter(here).map(unit =>
        t(messages['delete.device'], {
          device: serialOf(unit) ?? unit.deviceMac ?? unit.deviceIp ?? '',
        }),
      ),
      ...(['photos', 'readings', 'replacements'] as const)
        .filter(kind => counts[kind] > 0)
        .map(kind => t(messages[`delete.${kind}`], {count: counts[kind]})),
    ];
    return [
      lost.length > 0 && [t(messages['delete.with']), ...lost].join('\n• '),
      file.acceptance.defects.some(here) && t(messages['delete.defects']),
      t(messages['delete.text']),
    ]
      .filter(Boolean)
      .join('\n\n');
  };

  return () =>
    saving(async () => {
      const confirmed = await confirm({
        title: t(messages['delete.title'], {name}),
        text: consequences(await dispatch(peekJob(jobId))),
        confirm: t(common.delete),
        destructive: true,
      });
      if (confirmed) {
        await dispatch(editJob(jobId, draft => removePoint(draft, id)));
      }
    });
};
