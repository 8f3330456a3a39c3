import {useRef, useState} from 'react';
import {useDialogs} from '../../components/dialogs';
import type {Device} from '../../domain/device';
import {link, nextAfter, unlink} from '../../domain/handover/positions';
import type {Unit} from '../../domain/handover/unit';
import {warningsFor} from '../../domain/handover/warnings';
import type {Handover, Point} from '../../domain/job';
import {openPoints, plannedModel} from '../../domain/jobFacts';
import type {LabelDoubt} from '../../domain/labels/label';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useJobFile} from '../../store/jobs';
import {cautionsFor, unitSummary} from '../unit/unitWords';
import {useHandoverEdit} from '../unit/useHandoverEdit';
import {messages} from './messages';

export interface Offer {
  unit: Unit;
  source: Handover['source'];
  /** Its row in the latest scan. */
  device?: Device;
  doubt?: LabelDoubt;
}

/** Walks through the open positions, from `firstId`, linking a unit to each. */
export const useLinking = (jobId: string, firstId: string) => {
  const t = useTranslate();
  const {clock} = useApp().platform;
  const {confirm} = useDialogs();
  const edit = useHandoverEdit(jobId);
  const file = useJobFile(jobId);
  const [cursorId, setCursorId] = useState(firstId);
  const [last, setLast] = useState<{point: Point; unit: Unit}>();
  const busy = useRef(false);

  const open = openPoints(file);
  const cursor = file.points.find(({id}) => id === cursorId);
  const point =
    cursor && (open.includes(cursor) ? cursor : nextAfter(open, cursor));
  const following = point && nextAfter(open, point);
  const planned = point && plannedModel(file.job, point);

  const agreed = async (at: Point, {unit, source, device, doubt}: Offer) => {
    const cautions = cautionsFor(
      t,
      file.points,
      warningsFor(file, unit, {device, planned}),
      doubt,
    );
    // A camera reads whatever it passes, so a label always waits for a yes.
    return (
      (cautions.length === 0 && source !== 'label') ||
      confirm({
        title: t(messages.question, {position: at.name}),
        text: [...cautions, unitSummary(unit)].join('\n\n'),
        confirm: t(cautions.length > 0 ? messages.linkAnyway : messages.link),
      })
    );
  };

  /** Resolves to whether the unit was linked. */
  const offer = async (offered: Offer) => {
    if (!point || busy.current) {
      return false;
    }
    busy.current = true;
    const {unit, source} = offered;
    const linked =
      (await agreed(point, offered)) &&
      (await edit(draft =>
        link(draft, point.id, unit, {source, at: timestamp(clock.now())}),
      ));
    if (linked) {
      setCursorId(point.id);
      setLast({point, unit});
    }
    busy.current = false;
    return linked;
  };

  const undo = async () => {
    if (last && (await edit(draft => unlink(draft, last.point.id)))) {
      setCursorId(last.point.id);
      setLast(undefined);
    }
  };

  return {
    point,
    planned,
    openCount: open.length,
    last,
    offer,
    undo,
    skip: following && (() => setCursorId(following.id)),
  };
};

export type Linking = ReturnType<typeof useLinking>;
