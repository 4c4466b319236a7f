import { MINUTES_PER_DAY } from '../../domain/programs/localTime';

export interface PlotSize {
  width: number;
  height: number;
}

export function getPlotX(minuteOfDay: number, { width }: PlotSize): number {
  return (minuteOfDay / MINUTES_PER_DAY) * width;
}

export function getPlotY(level: number, { height }: PlotSize): number {
  return (1 - level / 100) * height;
}
