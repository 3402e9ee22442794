import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../styles/colors';

type Props = {
  size: number;
};

export function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G transform="rotate(16 24 24)">
        <Path
          fill={colors.accent}
          d="M20.5 4.5a5 5 0 0 1 7 0l9 9A5 5 0 0 1 38 17v22a5 5 0 0 1-5 5H15a5 5 0 0 1-5-5V17a5 5 0 0 1 1.5-3.5z"
        />
        <Circle fill={colors.text} cx={24} cy={13} r={2.8} />
        <Path
          fill={colors.text}
          d="M24 21.5c.9 5 2.7 6.9 7.7 7.8-5 .9-6.8 2.7-7.7 7.7-.9-5-2.7-6.8-7.7-7.7 5-.9 6.8-2.8 7.7-7.8z"
        />
      </G>
    </Svg>
  );
}
