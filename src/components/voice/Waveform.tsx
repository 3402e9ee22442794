import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '../../styles/colors';
import { MAX_LEVEL } from '../../utils/waveform';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MIN_BAR_LENGTH = 1;

type Props = {
  /** One bar for each. */
  levels: number[];
  color: ColorName;
  /** The fraction of the bars that is drawn as played. */
  progress?: number;
};

export function getBarCount(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

function getBarPath(level: number, index: number): string {
  const length = Math.max((level / MAX_LEVEL) * (HEIGHT - BAR_WIDTH), MIN_BAR_LENGTH);
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
}

export function Waveform({ levels, color, progress = 0 }: Props) {
  const barPaths = levels.map(getBarPath);
  const playedBarCount = Math.ceil(progress * levels.length);

  return (
    <Svg
      width={levels.length * BAR_PITCH}
      height={HEIGHT}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    >
      <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors.text} />
      <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors[color]} />
    </Svg>
  );
}
