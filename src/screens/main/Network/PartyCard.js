import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Badge,
  CallButton,
  Card,
  Column,
  Divider,
  Row,
  Text,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {spacing} from '../../../theme';

/** The name and status of a shop or distributor. `children` are its ValueRows. */
export const PartyCard = ({party, tone, children}) => {
  const {t} = useTranslation();
  const {id, name, phone, active} = party;
  const isOwnOrg = useWorkspace().membership.orgId === id;
  return (
    <Card>
      <Row gap={spacing.gap}>
        <Avatar name={name} size={52} tone={active ? tone : 'muted'} />
        <Column grow gap={4}>
          <Text variant="title" numberOfLines={3}>
            {name}
          </Text>
          {!isOwnOrg && (
            <Row>
              <Badge
                tone={active ? 'success' : 'muted'}
                text={active ? t('common.active') : t('common.inactive')}
              />
            </Row>
          )}
        </Column>
        {phone && !isOwnOrg && <CallButton name={name} phone={phone} />}
      </Row>
      <Divider />
      {children}
    </Card>
  );
};
