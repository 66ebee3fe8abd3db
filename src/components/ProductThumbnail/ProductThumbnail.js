import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {packColors} from '../../theme';
import {pickByText} from '../../utils/collections';
import {PackShape} from './PackShape';

/** A pack shape chosen by the product's unit and tinted by its brand. */
export const ProductThumbnail = ({product, size = 56}) => {
  const color = pickByText(packColors.bodies, product.brand);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={12} fill={color} opacity={0.14} />
        <PackShape unit={product.unit} color={color} />
      </Svg>
    </View>
  );
};
