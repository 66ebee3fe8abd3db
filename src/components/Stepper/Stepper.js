import {useTranslation} from 'react-i18next';
import {MAX_QTY} from '../../constants/limits';
import {createStyles, radii, sizes} from '../../theme';
import {formatNumber} from '../../utils/format-number';
import {Icon} from '../Icon/Icon';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const DECREASE_HIT_SLOP = {top: 4, bottom: 4, left: 16};
const INCREASE_HIT_SLOP = {top: 4, bottom: 4, right: 16};

/** `name` is the product's, for the labels. `onPressValue` opens a QuantitySheet. */
export const Stepper = ({
  name,
  value,
  min = 0,
  max = MAX_QTY,
  onChange,
  onPressValue,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stepper}>
      <Touchable
        label={t('quantity.decrease', {name})}
        disabled={value <= min}
        hitSlop={DECREASE_HIT_SLOP}
        onPress={() => onChange(value - 1)}
        style={styles.part}>
        <Icon name="minus" size={20} color="primary" />
      </Touchable>
      <Touchable
        label={t('quantity.value', {name, value})}
        hitSlop={{top: 4, bottom: 4}}
        onPress={onPressValue}
        style={[styles.part, styles.value]}>
        <Text variant="rowTitle" tabular>
          {formatNumber(value)}
        </Text>
      </Touchable>
      <Touchable
        label={t('quantity.increase', {name})}
        disabled={value >= max}
        hitSlop={INCREASE_HIT_SLOP}
        onPress={() => onChange(value + 1)}
        style={styles.part}>
        <Icon name="plus" size={20} color="primary" />
      </Touchable>
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  stepper: {borderRadius: radii.control, backgroundColor: colors.primaryTint},
  part: {
    minWidth: 32,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: {minWidth: sizes.touchTarget},
}));
