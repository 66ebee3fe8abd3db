import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {Icon, Text, Touchable} from '../components';
import {createStyles, radii, shadows} from '../theme';
import {TABS} from './tabs';

const SPRING_CONFIG = {damping: 14, stiffness: 260, mass: 0.6};

const TabButton = ({name, isActive, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const springStyle = useAnimatedStyle(() => ({
    transform: [{scale: withSpring(isActive ? 1 : 0.94, SPRING_CONFIG)}],
  }));
  const color = isActive ? 'primary' : 'muted';
  const {icon} = TABS[name];
  return (
    <Touchable
      role="tab"
      label={t(`tabs.${name}`)}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}>
      <Animated.View
        style={[styles.iconBox, isActive && styles.activeIconBox, springStyle]}>
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
      </Animated.View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
};

export const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4},
  iconBox: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  activeIconBox: {backgroundColor: colors.primaryTint},
}));
