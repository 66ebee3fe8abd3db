import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Header,
  ListRow,
  RecordList,
  Screen,
  getInitials,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {TeamStore} from '../../../models/tracking/team-store';
import {radii, useColors} from '../../../theme';
import {formatAge} from '../../../utils/dates';

// Three missed pings.
const MAX_LIVE_AGE_MINUTES = 15;

const isLive = ({lastPing}) =>
  lastPing !== null &&
  differenceInMinutes(new Date(), lastPing.at) <= MAX_LIVE_AGE_MINUTES;

const getMembershipId = member => member.membershipId;

const TeamActivityScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {membership, services} = useWorkspace();
  const {members} = useWorkspaceStore(TeamStore);
  const openDay = member => navigation.navigate('TeamDay', {member});

  const pins = members.items
    .filter(member => member.lastPing)
    .map(member => ({
      id: member.membershipId,
      lat: member.lastPing.lat,
      lng: member.lastPing.lng,
      label: getInitials(member.name),
      title: t('team.pin', {name: member.name}),
      color: isLive(member) ? colors.success : colors.muted,
    }));
  const map = pins.length > 0 && (
    <services.MapView
      accessibilityLabel={t('team.map')}
      pins={pins}
      onPinPress={id =>
        openDay(members.items.find(member => member.membershipId === id))
      }
      style={styles.map}
    />
  );
  const renderMember = member => (
    <ListRow
      leading={
        <Avatar
          name={member.name}
          tone={isLive(member) ? 'success' : 'muted'}
        />
      }
      title={member.name}
      subtitle={
        member.lastPing
          ? t('team.lastSeen', {age: formatAge(member.lastPing.at)})
          : t('team.neverSeen')
      }
      trailing={
        isLive(member) ? (
          <Badge
            tone="success"
            text={t(`pingActivity.${member.lastPing.activity}`)}
          />
        ) : undefined
      }
      onPress={() => openDay(member)}
    />
  );

  return (
    <Screen header={<Header title={t('menu.TeamActivity')} />}>
      <RecordList
        isGrouped
        list={members}
        searchPlaceholder={t('team.search')}
        keyExtractor={getMembershipId}
        header={map}
        empty={{
          icon: 'map-marker-account-outline',
          title: t('team.emptyTitle'),
          message: t(`team.emptyMessage.${membership.role}`),
          children: (
            <Button
              icon="plus"
              title={t('members.invite')}
              onPress={() => navigation.navigate('Invite')}
            />
          ),
        }}
        renderItem={renderMember}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  map: {height: 280, borderRadius: radii.card},
});

export default TeamActivityScreen;
