import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWorkspace} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {Avatar} from '../Avatar/Avatar';
import {Icon} from '../Icon/Icon';
import {NotificationBell} from '../NotificationBell/NotificationBell';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {WorkspaceSheet} from '../WorkspaceList/WorkspaceSheet';

/**
 * The header of a role's first tab. By default it names the workspace and switches it;
 * `onPress` replaces that action, and `onPress={null}` removes it.
 */
export const HomeHeader = observer(
  ({title, subtitle, avatarName, onPress, label}) => {
    const {t} = useTranslation();
    const {membership} = useWorkspace();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const Container = onPress === null ? Row : Touchable;
    return (
      <Row style={styles.header}>
        <Container
          accessibilityHint={label ?? t('workspaces.switch')}
          onPress={onPress ?? (() => setIsSheetOpen(true))}
          style={styles.selector}>
          <Avatar name={avatarName ?? membership.orgName} />
          <Column grow gap={0} style={styles.titles}>
            <Row gap={4}>
              <Text variant="title" numberOfLines={1} style={styles.title}>
                {title ?? membership.orgName}
              </Text>
              {onPress !== null && <Icon name="chevron-down" size={18} />}
            </Row>
            <Text variant="caption" numberOfLines={1}>
              {subtitle ?? t(`roles.${membership.role}`)}
            </Text>
          </Column>
        </Container>
        <NotificationBell />
        <WorkspaceSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.screen,
    paddingRight: 4,
  },
  selector: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  title: {flexShrink: 1},
  titles: {paddingVertical: spacing.inner},
});
