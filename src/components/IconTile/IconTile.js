import {StyleSheet, View} from 'react-native';
import {radii, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

/** A tinted square that holds an `icon` or a short `text`. */
export const IconTile = ({icon, text, tone = 'primary', size = 40}) => {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      {icon ? (
        <Icon name={icon} size={size * 0.55} color={tone} />
      ) : (
        <Text
          variant={size > 44 ? 'title' : 'label'}
          color={tone}
          maxFontSizeMultiplier={1}>
          {text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
