import {Pressable, StyleSheet, Text} from 'react-native';
import {fonts, sizes, useColors} from '../../theme';

export const PIN_SIZE = 26;
const HIT_SLOP = (sizes.touchTarget - PIN_SIZE) / 2;

export const MapPin = ({pin, onPress}) => {
  const contrastColor = useColors().surface;
  return (
    <Pressable
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={pin.title ?? pin.label?.toString()}
      disabled={!onPress}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(pin.id)}
      style={({pressed}) => [
        styles.pin,
        {backgroundColor: pin.color, borderColor: contrastColor},
        pressed && styles.pressed,
      ]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, {color: contrastColor}]}>
        {pin.label}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
  },
  pressed: {opacity: 0.7},
  label: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 14},
});
