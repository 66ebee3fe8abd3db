import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, Row, Text} from '../../../components';
import {getDisplayStatus} from '../../../models/order/order';
import {createStyles, spacing} from '../../../theme';

const STEPS = ['submitted', 'accepted', 'dispatched', 'delivered'];

export const OrderSteps = ({order}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const reachedCount =
    getDisplayStatus(order) === 'nothing_delivered'
      ? STEPS.length - 1
      : order.history.length;
  const renderLink = (isVisible, isReached) => (
    <View
      style={[
        styles.link,
        isVisible && (isReached ? styles.reachedLink : styles.pendingLink),
      ]}
    />
  );
  return (
    <Row gap={0} style={styles.timeline}>
      {STEPS.map((step, index) => {
        const isReached = index < reachedCount;
        return (
          <Column key={step} grow gap={4}>
            <Row gap={0}>
              {renderLink(index > 0, isReached)}
              <Icon
                name={isReached ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isReached ? 'primary' : 'border'}
              />
              {renderLink(index < STEPS.length - 1, index + 1 < reachedCount)}
            </Row>
            <Text
              variant="tab"
              color={isReached ? 'title' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.1}>
              {t(`orderStatus.${step}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  timeline: {alignItems: 'flex-start', marginHorizontal: -spacing.inner},
  link: {flex: 1, height: 2},
  reachedLink: {backgroundColor: colors.primary},
  pendingLink: {backgroundColor: colors.border},
}));
