import {useTranslation} from 'react-i18next';
import {Avatar, Badge, ListRow, Text} from '../../../components';
import {useAccount} from '../../../hooks';

const STATUS_TONES = {invited: 'warning', disabled: 'muted'};

export const MemberRow = ({member, onManage}) => {
  const {t} = useTranslation();
  const {name, identifier, role, status, allowedActions} = member;
  const isOwn = member.userId === useAccount().user.id;
  const tone = STATUS_TONES[status];
  return (
    <ListRow
      leading={<Avatar name={name} tone={tone} />}
      title={isOwn ? t('members.ownName', {name}) : name || identifier}
      subtitle={t(`roles.${role}`)}
      trailing={
        tone && <Badge tone={tone} text={t(`members.statuses.${status}`)} />
      }
      onPress={allowedActions.length > 0 ? () => onManage(member) : undefined}>
      {Boolean(name) && (
        <Text variant="caption" numberOfLines={1}>
          {identifier}
        </Text>
      )}
    </ListRow>
  );
};
