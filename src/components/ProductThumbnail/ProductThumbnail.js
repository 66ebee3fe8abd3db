import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {packColors} from '../../theme';
import {pickByHash} from '../../utils/collections';
import {Photo} from '../Photo/Photo';
import {PackShape} from './PackShape';

/** The product's photo, or else a pack shape chosen by its unit and tinted by its brand. */
export const ProductThumbnail = ({product, size = 56}) => {
  const color = pickByHash(packColors.bodies, product.brand);
  const packShape = (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={12} fill={color} opacity={0.14} />
        <PackShape unit={product.unit} color={color} />
      </Svg>
    </View>
  );
  return product.photoUrl ? (
    <Photo
      url={product.photoUrl}
      placeholder={packShape}
      style={{width: size, height: size}}
    />
  ) : (
    packShape
  );
};
