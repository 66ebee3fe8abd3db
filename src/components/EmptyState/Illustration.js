import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {createStyles, packColors, shadows, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {PackShape} from '../ProductThumbnail/PackShape';

const SIZE = 136;
const [, blue, green, , amber] = packColors.bodies;

const Shelves = ({color}) => (
  <G>
    <G transform="translate(8 15)">
      <PackShape unit="box" color={amber} />
    </G>
    <G transform="translate(46 14)">
      <PackShape unit="bottle" color={blue} />
    </G>
    <G transform="translate(12 64)">
      <PackShape unit="jar" color={green} />
    </G>
    <Rect x={6} y={62} width={124} height={6} rx={3} fill={color} />
    <Rect x={6} y={110} width={124} height={6} rx={3} fill={color} />
    <Rect
      x={72}
      y={76}
      width={42}
      height={30}
      rx={7}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeDasharray="5 4"
    />
    <Path
      d="M93 84v14M86 91h14"
      stroke={color}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  </G>
);

/** A card with `icon` on a tinted disc; without an icon, shop shelves. */
export const Illustration = ({icon, tone = 'primary'}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={68} cy={68} r={68} fill={colors[`${tone}Tint`]} />
        {icon ? (
          <G>
            <Rect
              x={31}
              y={31}
              width={74}
              height={74}
              rx={16}
              fill={colors[tone]}
              opacity={0.25}
              transform="rotate(-16 68 68)"
            />
            <Circle cx={114} cy={30} r={7} fill={colors.amber} />
            <Circle cx={20} cy={100} r={4} fill={colors[tone]} />
          </G>
        ) : (
          <Shelves color={colors.primary} />
        )}
      </Svg>
      {icon && (
        <View style={styles.iconCard}>
          <Icon name={icon} size={36} color={tone} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  iconCard: {
    position: 'absolute',
    padding: 16,
    borderRadius: 18,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
