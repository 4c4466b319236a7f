import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Halo, Pendant, Rings, usePalette, type Palette } from './shapes';

const WIDTH = 240;
const HEIGHT = 180;
const BLUETOOTH_PATH = 'M109 79l22 22-11 11V68l11 11-22 22';

const DRAWINGS = {
  zones: ({ line, faint, panel, raised, warm, neutral, cool }) => (
    <>
      <Halo x={120} y={96} radius={84} color={warm} />
      <Rect x={150} y={76} width={52} height={88} rx={8} fill={panel} stroke={faint} />
      <Rect x={36} y={104} width={50} height={60} rx={8} fill={panel} stroke={faint} />
      <Rect x={74} y={20} width={92} height={144} rx={10} fill={panel} stroke={line} />
      {[warm, neutral, raised, raised, warm, warm, cool, raised, neutral].map((fill, index) => (
        <Rect
          key={index}
          x={87 + (index % 3) * 24}
          y={36 + Math.floor(index / 3) * 30}
          width={18}
          height={20}
          rx={4}
          fill={fill}
        />
      ))}
      <Path d="M178 94h10M178 112h10M178 130h10M50 122h10M50 140h10" stroke={faint} />
      <Path d="M108 164v-22a6 6 0 0 1 6-6h12a6 6 0 0 1 6 6v22M18 164h204" stroke={line} />
    </>
  ),
  groups: ({ faint, warm, neutral }) => (
    <>
      <Pendant x={58} y={62} scale={0.8} cordLength={35} beamLength={100} color={neutral} />
      <Pendant x={182} y={62} scale={0.8} cordLength={35} beamLength={100} color={neutral} />
      <Pendant x={120} y={80} cordLength={42} beamLength={94} color={warm} />
      <Path d="M24 17h192" stroke={faint} />
    </>
  ),
  devices: ({ line, faint, panel, raised, warm }) => (
    <>
      <Pendant x={120} y={68} scale={1.15} cordLength={24} beamLength={92} color={warm} />
      <Path d="M24 17h192" stroke={faint} />
      <Path d="M38 17h36v5a18 14 0 0 1-36 0Z" fill={panel} stroke={line} />
      <Path d="M45 46a18 18 0 0 0 22 0M38 56a30 30 0 0 0 36 0" stroke={faint} />
      <Rect x={182} y={92} width={36} height={56} rx={8} fill={panel} stroke={line} />
      <Rect x={190} y={101} width={20} height={17} rx={4} fill={warm} />
      <Rect x={190} y={122} width={20} height={17} rx={4} fill={raised} />
    </>
  ),
  scan: ({ line, warm, neutral, cool }) => (
    <>
      <Rings />
      <Path d={BLUETOOTH_PATH} stroke={line} strokeWidth={3} />
      <Halo x={171} y={53} radius={24} color={warm} />
      <Circle cx={171} cy={53} r={7} fill={warm} />
      <Circle cx={39} cy={119} r={5} fill={cool} />
      <Circle cx={151} cy={145} r={5} fill={neutral} />
    </>
  ),
  scenes: ({ ink, warm, neutral, cool }) => (
    <>
      <Halo x={120} y={92} radius={88} color={warm} />
      <Rect
        x={34}
        y={46}
        width={72}
        height={96}
        rx={16}
        fill={cool}
        transform="rotate(-12 70 94)"
      />
      <Rect
        x={134}
        y={46}
        width={72}
        height={96}
        rx={16}
        fill={warm}
        transform="rotate(12 170 94)"
      />
      <Rect x={78} y={30} width={84} height={114} rx={18} fill={neutral} />
      <Path d="M120 56q3 19 22 22-19 3-22 22-3-19-22-22 19-3 22-22ZM102 122h36" stroke={ink} />
    </>
  ),
  timers: ({ line, faint, panel, warm, cool }) => (
    <>
      <Halo x={120} y={92} radius={88} color={warm} />
      <Circle cx={120} cy={92} r={58} fill={panel} stroke={line} />
      <Path d="M120 46a46 46 0 0 1 40 69" stroke={warm} strokeWidth={8} />
      <Path d="M120 134v5M78 92h-5M90 62l-3-3M90 122l-3 3" stroke={faint} />
      <Path d="M120 62v30l21 12" stroke={line} strokeWidth={3} />
      <Circle cx={38} cy={44} r={10} fill={warm} />
      <Path
        d="M38 26v-4M38 62v4M20 44h-4M56 44h4M25 31l-3-3M51 57l3 3M25 57l-3 3M51 31l3-3"
        stroke={warm}
      />
      <Path d="M204 126a15 15 0 1 0 15 19 13 13 0 0 1-15-19Z" fill={cool} />
    </>
  ),
  templates: ({ line, faint, panel, raised, warm, neutral, cool }) => (
    <>
      <Rect
        x={88}
        y={14}
        width={104}
        height={132}
        rx={14}
        stroke={faint}
        strokeDasharray={[4, 7]}
      />
      <Rect x={56} y={32} width={108} height={134} rx={14} fill={panel} stroke={line} />
      <Path d="M72 54h44" stroke={line} strokeWidth={4} />
      {[
        { y: 84, width: 54, color: warm },
        { y: 112, width: 28, color: cool },
        { y: 140, width: 66, color: neutral },
      ].map(({ y, width, color }) => (
        <G key={y}>
          <Path d={`M74 ${y}h72`} stroke={raised} strokeWidth={8} />
          <Path d={`M74 ${y}h${width}`} stroke={color} strokeWidth={8} />
          <Circle cx={74 + width} cy={y} r={7} fill={panel} stroke={line} />
        </G>
      ))}
    </>
  ),
  bluetooth: ({ line, panel }) => (
    <>
      <Rings />
      <Path d={BLUETOOTH_PATH} stroke={line} strokeWidth={3} />
      <Path d="M103 68l40 40" stroke={panel} strokeWidth={6} />
      <Path d="M100 70l40 40" stroke={line} strokeWidth={3} />
    </>
  ),
  label: ({ line, faint, panel, warm }) => (
    <>
      <Halo x={120} y={90} radius={88} color={warm} />
      <Rect x={62} y={32} width={116} height={116} rx={18} fill={panel} stroke={line} />
      <Path d="M94 52h18v18H94zM128 52h18v18h-18zM94 86h18v18H94z" stroke={line} strokeWidth={3} />
      <Path d="M128 86h8v9h10v9M128 104h6M146 86v.5" stroke={line} strokeWidth={3} />
      <Path d="M86 122h68M100 133h40" stroke={faint} />
      <Path
        d="M46 40V28a12 12 0 0 1 12-12h12M170 16h12a12 12 0 0 1 12 12v12M194 140v12a12 12 0 0 1-12 12h-12M70 164H58a12 12 0 0 1-12-12v-12"
        stroke={warm}
        strokeWidth={4}
      />
    </>
  ),
  deleted: ({ faint }) => (
    <>
      <Path d="M48 24h144M120 24v44" stroke={faint} />
      <Path
        d="M76 108a44 40 0 0 1 88 0ZM106 108a14 14 0 0 0 28 0"
        stroke={faint}
        strokeDasharray={[5, 7]}
      />
      <Path d="M84 156h72" stroke={faint} />
    </>
  ),
  problem: ({ line, faint, warm, ink }) => (
    <>
      <Path d="M48 17h144" stroke={faint} />
      <G transform="rotate(12 120 17)">
        <Pendant x={120} y={113} scale={1.6} cordLength={40} />
      </G>
      <Circle cx={166} cy={118} r={20} fill={warm} />
      <Path d="M166 108v12M166 128v.5" stroke={ink} strokeWidth={3.5} />
      <Path d="M48 78l-9-6M44 98H33" stroke={line} />
    </>
  ),
  allGood: ({ ink, warm }) => (
    <>
      <Halo x={120} y={90} radius={88} color={warm} />
      <Rings />
      <Circle cx={120} cy={90} r={40} fill={warm} />
      <Path d="M103 91l12 12 23-25" stroke={ink} strokeWidth={5} />
    </>
  ),
} satisfies Record<string, (palette: Palette) => ReactElement>;

export type DrawingName = keyof typeof DRAWINGS;

export const Drawing = memo(function Drawing({
  name,
  width = WIDTH,
}: {
  name: DrawingName;
  width?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[name](palette)}
        </G>
      </Svg>
    </View>
  );
});
