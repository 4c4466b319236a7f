import { MINUTES_PER_DAY } from '../../../domain/programs/localTime';
import type { Marker } from './timelineDay';

/** Text in the chart has shapes of fixed size around it. */
export const CHART_TEXT_SCALE = 1.15;
export const MARKER_SIZE = 26;
const MARKER_PITCH = MARKER_SIZE + 2;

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

/** Joins the markers that would overlap. One that only touches its neighbour moves aside. */
export function clusterMarkers(markers: Marker[], width: number): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const marker of markers) {
    const x = getX(marker.minuteOfDay, width);
    const previous = clusters.at(-1);
    const left = Math.max(
      centerBox(x, MARKER_SIZE, width),
      previous ? previous.left + MARKER_PITCH : 0,
    );
    if (previous && (left > x || left > width - MARKER_SIZE)) previous.markers.push(marker);
    else clusters.push({ left, markers: [marker] });
  }
  return clusters;
}
