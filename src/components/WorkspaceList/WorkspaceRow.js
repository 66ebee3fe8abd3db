import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../hooks';
import {spacing} from '../../theme';
import {Avatar} from '../Avatar/Avatar';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';
import {Row} from '../Stack/Stack';

const ORG_TONES = {
  company: 'warning',
  distributor: 'primary',
  retailer: 'success',
};

export const WorkspaceRow = observer(
  ({membership, onOpen, onAccept, onDecline}) => {
    const {t} = useTranslation();
    const {workspace, syncQueue} = useAccount();
    const {id, orgName, orgType, role, status} = membership;

    if (status === 'invited') {
      return (
        <>
          <ListRow
            leading={<Avatar name={orgName} tone="violet" />}
            title={orgName}
            subtitle={t('workspaces.invitedAs', {role: t(`roles.${role}`)})}
          />
          <Row gap={spacing.gap} style={styles.inviteActions}>
            <Button
              grow
              compact
              variant="secondary"
              title={t('workspaces.decline')}
              label={t('workspaces.declineInvite', {name: orgName})}
              onPress={onDecline}
            />
            <Button
              grow
              compact
              title={t('common.accept')}
              onPress={onAccept}
            />
          </Row>
        </>
      );
    }

    const waitingCount = syncQueue.countItems(
      syncQueue.items.filter(item => item.membershipId === id),
    );
    let trailing;
    if (id === workspace?.membership.id) {
      trailing = <Icon name="check-circle" color="primary" />;
    } else if (waitingCount > 0) {
      trailing = (
        <Badge
          tone="warning"
          text={t('workspaces.waiting', {count: waitingCount})}
        />
      );
    }
    return (
      <ListRow
        leading={<Avatar name={orgName} tone={ORG_TONES[orgType]} />}
        title={orgName}
        subtitle={t(`roles.${role}`)}
        trailing={trailing}
        onPress={onOpen}
      />
    );
  },
);

const styles = StyleSheet.create({
  inviteActions: {paddingBottom: spacing.card},
});
