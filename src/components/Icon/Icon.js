import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useColors} from '../../theme';

/** Decorative: the control or row around it carries the label. */
export const Icon = ({name, size = 22, color = 'text'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
  />
);
