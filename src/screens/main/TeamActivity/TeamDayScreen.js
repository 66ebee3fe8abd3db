import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, ResourceView, Screen} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {TeamStore} from '../../../models/tracking/team-store';
import {DateControl} from './DateControl';
import {DayActivity, DayActivitySkeleton} from './DayActivity';

/** One date of `route.params.member`, at first today. */
const TeamDayScreen = observer(({route}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(TeamStore);
  const {membershipId, name, role} = route.params.member;
  // Holds `today` too, so that the control stays while another date loads.
  const [dateSelection, setDateSelection] = useState(null);
  const resource = useMemo(
    () => store.createDay(membershipId, dateSelection?.date),
    [store, membershipId, dateSelection],
  );
  const today = dateSelection?.today ?? resource.data?.today;

  return (
    <Screen header={<Header title={name} subtitle={t(`roles.${role}`)} />}>
      {today && (
        <DateControl
          date={dateSelection?.date ?? today}
          today={today}
          onChange={date => setDateSelection({date, today})}
        />
      )}
      <ResourceView resource={resource} skeleton={<DayActivitySkeleton />}>
        {day => <DayActivity day={day} role={role} onRefresh={resource.load} />}
      </ResourceView>
    </Screen>
  );
});

export default TeamDayScreen;
