import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {packColors} from '../../theme';

const {cap, label} = packColors;

// Each shape is drawn in a 56 × 56 box.
const Bottle = ({color}) => (
  <G>
    <Path
      d="M24 12h8v4c0 3 5 4 5 9v20a3 3 0 0 1-3 3H22a3 3 0 0 1-3-3V25c0-5 5-6 5-9z"
      fill={color}
    />
    <Rect x={24} y={7} width={8} height={5} rx={1.5} fill={cap} />
    <Rect x={19} y={29} width={18} height={11} fill={label} opacity={0.9} />
    <Circle cx={28} cy={34.5} r={3} fill={color} />
  </G>
);

const Packet = ({color}) => (
  <G>
    <Path d="M15 10h26l-2 6 2 24 1 6H14l1-6 2-24z" fill={color} />
    <Path
      d="M15 10h26l-1 4H16zM14.500 43h27l.5 3H14z"
      fill={cap}
      opacity={0.22}
    />
    <Ellipse cx={28} cy={28} rx={7.5} ry={6} fill={label} opacity={0.9} />
  </G>
);

const Box = ({color}) => (
  <G>
    <Path d="M15 16l7-6h19v30l-6 7z" fill={color} opacity={0.6} />
    <Rect x={15} y={16} width={20} height={31} fill={color} />
    <Circle cx={25} cy={28} r={5.5} fill={label} opacity={0.9} />
    <Rect x={19} y={38} width={12} height={2.5} fill={label} opacity={0.9} />
  </G>
);

const Jar = ({color}) => (
  <G>
    <Rect x={18} y={10} width={20} height={7} rx={2} fill={cap} />
    <Rect x={15} y={17} width={26} height={29} rx={7} fill={color} />
    <Rect x={15} y={26} width={26} height={12} fill={label} opacity={0.9} />
    <Rect x={21} y={30.5} width={14} height={3} rx={1.5} fill={color} />
  </G>
);

const Can = ({color}) => (
  <G>
    <Rect x={19} y={9} width={18} height={38} rx={2} fill={cap} opacity={0.7} />
    <Rect x={17} y={12} width={22} height={32} rx={3} fill={color} />
    <Path
      d="M17 27c7-6 15 3 22-3v9c-7 6-15-3-22 3z"
      fill={label}
      opacity={0.9}
    />
  </G>
);

const Bag = ({color}) => (
  <G>
    <Path
      d="M20 9h16l-3 8c6 4 10 12 10 22 0 5-3 8-8 8H21c-5 0-8-3-8-8 0-10 4-18 10-22z"
      fill={color}
    />
    <Rect x={21.5} y={15.5} width={13} height={3} rx={1.5} fill={cap} />
    <Circle cx={28} cy={34} r={6.5} fill={label} opacity={0.9} />
  </G>
);

const SHAPES_BY_UNIT = {
  bottle: Bottle,
  litre: Bottle,
  packet: Packet,
  jar: Jar,
  can: Can,
  bag: Bag,
  kg: Bag,
};

export const PackShape = ({unit, color}) => {
  const Shape = SHAPES_BY_UNIT[unit.toLowerCase()] ?? Box;
  return <Shape color={color} />;
};
