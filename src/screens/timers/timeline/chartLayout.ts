import { MINUTES_PER_DAY } from '../../../domain/programs/localTime';
import type { Marker } from './timelineDay';

/** Text in the chart has shapes of fixed size around it. */
export const CHART_TEXT_SCALE = 1.15;
export const MARKER_SIZE = 26;
const MARKER_PITCH = MARKER_SIZE + 2;
const MAX_SHIFT = 16;

interface MarkerCluster {
  /** Of the marker's left edge. */
  left: number;
  markers: Marker[];
}

export function getX(minute: number, width: number): number {
  return (minute / MINUTES_PER_DAY) * width;
}

/** The left edge of a box that is centred on `x` as far as the chart's edges allow. */
export function centerBox(x: number, boxWidth: number, width: number): number {
  return Math.max(0, Math.min(x - boxWidth / 2, width - boxWidth));
}

/** Joins the markers that would overlap, unless moving one aside by up to `MAX_SHIFT` is enough. */
export function clusterMarkers(markers: Marker[], width: number): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const marker of markers) {
    const idealLeft = centerBox(getX(marker.minuteOfDay, width), MARKER_SIZE, width);
    const previous = clusters.at(-1);
    const left = Math.max(idealLeft, previous ? previous.left + MARKER_PITCH : 0);
    const fits = left <= Math.min(idealLeft + MAX_SHIFT, width - MARKER_SIZE);
    if (previous && !fits) previous.markers.push(marker);
    else clusters.push({ left, markers: [marker] });
  }
  return clusters;
}
