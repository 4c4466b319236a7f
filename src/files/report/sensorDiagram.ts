import type { SensorSettings } from '../../domain/records/schemas';
import { formatDuration, listSensorStages, type SensorStage } from '../../domain/sensorBehaviour';
import { html, type Html } from './html';

const WIDTH = 240;
const HEIGHT = 84;
const BASELINE_Y = 66;
const FULL_LEVEL_HEIGHT = 52;
const STAGE_FILLS: Record<SensorStage['kind'], string> = {
  occupied: '#FFC266',
  dimmed: '#FFE2B8',
  vacant: '#F3E9D8',
};

/** Level over time after the last motion. The widths are schematic; the labels give the times. */
export function renderSensorDiagram(settings: SensorSettings): Html {
  const stages = listSensorStages(settings);
  // The occupied stage is twice as wide as each of the others.
  const unitWidth = WIDTH / (stages.length + 1);
  const steps = stages.map((stage, index) => {
    const x = index === 0 ? 0 : (index + 1) * unitWidth;
    const width = index === 0 ? 2 * unitWidth : unitWidth;
    const height = (stage.level / 100) * FULL_LEVEL_HEIGHT;
    const y = BASELINE_Y - height;
    const centerX = x + width / 2;
    const duration = stage.durationS === null ? 'Empty' : formatDuration(stage.durationS);
    return html`
      <rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        fill="${STAGE_FILLS[stage.kind]}"
      />
      <path d="M${x} ${y}h${width}" stroke="#8A5300" stroke-width="1.5" />
      <text x="${centerX}" y="${y - 4}" class="level"
        >${stage.level === 0 ? 'Off' : `${stage.level}%`}</text
      >
      <text x="${centerX}" y="${BASELINE_Y + 13}">${duration}</text>
    `;
  });
  return html`<svg class="diagram" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <path d="M0 ${BASELINE_Y}h${WIDTH}" stroke="#C9C5BC" />
    ${steps}
  </svg>`;
}
