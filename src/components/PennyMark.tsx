import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../theme/brand';

const { edge, rim, face, cheek, features, tick } = brand.penny;

/** TidyPenny's mark: a smiling penny that has its chore ticked. */
export function PennyMark({ size = 96 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={46} cy={49} r={41} fill={edge} />
        <Circle cx={46} cy={45} r={41} fill={rim} />
        <Circle cx={46} cy={45} r={33} fill={face} />
        <Path
          d="M21 36a27 27 0 0 1 14-15"
          fill="none"
          stroke={brand.onDeep}
          strokeOpacity={0.75}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle cx={35} cy={40} r={3.8} fill={features} />
        <Circle cx={57} cy={40} r={3.8} fill={features} />
        <Circle cx={27} cy={50} r={4.5} fill={cheek} fillOpacity={0.7} />
        <Circle cx={65} cy={50} r={4.5} fill={cheek} fillOpacity={0.7} />
        <Path
          d="M36 52a11.5 11.5 0 0 0 20 0"
          fill="none"
          stroke={features}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle
          cx={75}
          cy={75}
          r={18}
          fill={tick}
          stroke={brand.onDeep}
          strokeWidth={3}
        />
        <Path
          d="m67 75.5 5.5 5.5 10.5-11.5"
          fill="none"
          stroke={brand.onDeep}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
