import {G, Path, Rect} from 'react-native-svg';

const TILE_WIDTH = 360;
const TILE_HEIGHT = 280;
const LIGHT_COLORS = {
  land: '#EDF0F6',
  street: '#FFFFFF',
  park: '#DCEEDD',
  water: '#D3E5FA',
};
const DARK_COLORS = {
  land: '#232939',
  street: '#343C52',
  park: '#1F3A2E',
  water: '#1B3352',
};

/** Invented streets, scaled to cover `width` × `height`. */
export const StreetBackdrop = ({width, height, isDark}) => {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const scale = Math.max(width / TILE_WIDTH, height / TILE_HEIGHT);
  return (
    <G transform={`scale(${scale})`}>
      <Rect width={TILE_WIDTH} height={TILE_HEIGHT} fill={colors.land} />
      <Path
        d="M250 0H360V76L262 64Z M182 204L268 196L280 280H188Z"
        fill={colors.park}
      />
      <Path
        d="M0 106C40 98 84 118 100 146C106 176 60 206 0 200Z"
        fill={colors.water}
      />
      <G fill="none" stroke={colors.street} strokeLinejoin="round">
        <Path
          d="M0 42L360 92 M70 0L50 150L64 280 M170 0L184 280"
          strokeWidth={9}
        />
        <Path
          d="M0 124L360 146 M264 0L280 280 M0 8L130 26 M0 226L360 186 M116 58L112 280 M322 86L330 190"
          strokeWidth={5}
        />
      </G>
    </G>
  );
};
