import type {Fact} from '../../components/Facts';
import {useQuantity, useTranslate} from '../../helpers/locale';
import type {MeasuringUnit} from '../../helpers/locale';
import {measuring} from './messages';

interface ProbeFigures {
  latencyMs?: number;
  jitterMs?: number;
  lossPct?: number;
}

/** As `useQuantity`, for a figure that may be missing. */
export const useFigure = () => {
  const quantity = useQuantity();
  return (value: number | undefined, unit: MeasuringUnit, decimals = 0) =>
    value === undefined ? undefined : quantity(value, unit, decimals);
};

/** The rows that the link and the line have in common. */
export const useProbeFacts = (figures: ProbeFigures): Fact[] => {
  const t = useTranslate();
  const figure = useFigure();
  const {latencyMs, jitterMs, lossPct} = figures;
  return [
    [t(measuring.latency), figure(latencyMs, 'ms', 1)],
    [t(measuring.jitter), figure(jitterMs, 'ms', 1)],
    [
      t(measuring.loss),
      figure(lossPct, '%', Number.isInteger(lossPct) ? 0 : 1),
    ],
  ];
};
