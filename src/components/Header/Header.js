import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsInTabs} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {IconButton} from '../IconButton/IconButton';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** A centered title, a back button on pushed screens, and one optional `action` element. */
export const Header = ({
  title,
  subtitle,
  action,
  backIcon = 'chevron-left',
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !useIsInTabs() && navigation.canGoBack();
  return (
    <Row gap={0} style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton
            icon={backIcon}
            size={28}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Column grow gap={0} style={styles.titles}>
        <Text variant="title" role="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.side}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, paddingHorizontal: 4},
  side: {minWidth: sizes.touchTarget},
  titles: {paddingVertical: spacing.inner},
});
