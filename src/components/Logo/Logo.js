import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {lightColors} from '../../theme/colors';

const {primary, onPrimary, amber} = lightColors;

export const Logo = ({size = 72}) => (
  <Svg width={size} height={size} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={17} fill={primary} />
    <Path
      d="M44 18H26a7 7 0 0 0 0 14h12a7 7 0 0 1 0 14H20"
      fill="none"
      stroke={onPrimary}
      strokeWidth={6}
      strokeLinecap="round"
    />
    <Circle cx={45} cy={18} r={5.5} fill={amber} />
    <Circle cx={19} cy={46} r={5.5} fill={onPrimary} />
  </Svg>
);
