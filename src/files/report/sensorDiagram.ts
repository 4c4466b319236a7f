import {
  formatDuration,
  formatStageLevel,
  listSensorStages,
  type SensorBehaviour,
  type SensorStage,
} from '../../domain/sensorBehaviour';
import { html, type Html } from './html';

const WIDTH = 240;
const HEIGHT = 84;
const BASELINE_Y = 66;
const FULL_LEVEL_HEIGHT = 52;
const STAGE_FILLS: Record<SensorStage['kind'], string> = {
  occupied: '#FFC266',
  dimmed: '#FFE2B8',
  fading: '#FFE2B8',
  vacant: '#F3E9D8',
};

function getY(level: number): number {
  return BASELINE_Y - (level / 100) * FULL_LEVEL_HEIGHT;
}

/** Level over time after the last motion. The widths are schematic; the labels give the times. */
export function renderSensorDiagram(settings: SensorBehaviour): Html {
  const stages = listSensorStages(settings);
  // The occupied stage is twice as wide as each of the others.
  const unitWidth = WIDTH / (stages.length + 1);
  const steps = stages.map((stage, index) => {
    const x = index === 0 ? 0 : (index + 1) * unitWidth;
    const width = index === 0 ? 2 * unitWidth : unitWidth;
    const y = getY(stage.level);
    const endY = stage.kind === 'fading' ? getY(stages.at(-1)?.level ?? 0) : y;
    const top = `M${x} ${y}L${x + width} ${endY}`;
    const centerX = x + width / 2;
    const duration = stage.durationS === null ? 'Empty' : formatDuration(stage.durationS);
    return html`
      <path d="${top}V${BASELINE_Y}H${x}Z" fill="${STAGE_FILLS[stage.kind]}" />
      <path d="${top}" stroke="#8A5300" stroke-width="1.5" />
      <text x="${centerX}" y="${y - 4}" class="level">${formatStageLevel(stage)}</text>
      <text x="${centerX}" y="${BASELINE_Y + 13}">${duration}</text>
    `;
  });
  return html`<svg class="diagram" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <path d="M0 ${BASELINE_Y}h${WIDTH}" stroke="#C9C5BC" />
    ${steps}
  </svg>`;
}
