import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  PagedListView,
  Row,
  Segments,
  Text,
  Toolbar,
} from '../../../components';
import {useResourceWatch, useWorkspaceStore} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {DeliveryPlanningStore} from '../../../models/delivery/delivery-planning-store';
import {formatNumber} from '../../../utils/format-number';
import {OrderSelectionLayout} from '../OrderSelection/OrderSelectionLayout';
import {SelectionBar} from '../OrderSelection/SelectionBar';
import {useOrderSelection} from '../OrderSelection/use-order-selection';
import {ExecutiveLoads} from './ExecutiveLoads';
import {OpenOrderCard} from './OpenOrderCard';

const STATE_ICONS = {
  unassigned: 'truck-check-outline',
  failed: 'check-circle-outline',
  assigned: 'truck-outline',
};

const AreaHeading = ({name, onSelect}) => {
  const {t} = useTranslation();
  return (
    <Row gap={4} style={styles.heading}>
      <Icon name="map-marker-outline" size={18} color="muted" />
      <Text
        variant="label"
        role="heading"
        numberOfLines={1}
        style={styles.areaName}>
        {name}
      </Text>
      <Button
        variant="link"
        title={t('assignment.selectArea')}
        label={t('assignment.selectAreaLabel', {name})}
        onPress={onSelect}
      />
    </Row>
  );
};

const DeliveryAssignmentScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(DeliveryPlanningStore);
  const [filters, setFilters] = useState({state: 'unassigned'});
  const list = useMemo(
    () => store.createOpenOrderList(filters),
    [store, filters],
  );
  const selection = useOrderSelection(list);
  useResourceWatch(store.overview);
  const overview = store.overview.data;
  const {state, deliveryUserId} = filters;

  const buildSegment = value => {
    const count = overview?.[`${value}Count`];
    const label = t(`assignment.states.${value}.label`);
    return {value, label: count ? `${label} ${formatNumber(count)}` : label};
  };
  const toggleExecutive = userId =>
    setFilters({
      state: 'assigned',
      deliveryUserId: userId === deliveryUserId ? undefined : userId,
    });
  const renderOrder = (order, index) => {
    const {areaName} = order;
    const selectArea = () =>
      selection.add(list.items.filter(item => item.areaName === areaName));
    return (
      <>
        {areaName !== list.items[index - 1]?.areaName && (
          <AreaHeading name={formatAreaName(areaName)} onSelect={selectArea} />
        )}
        <OpenOrderCard order={order} {...selection.getCardProps(order)} />
      </>
    );
  };
  const nextStepButton =
    overview?.assignedCount > 0 ? (
      <Button
        title={t('assignment.showAssigned')}
        onPress={() => setFilters({state: 'assigned'})}
      />
    ) : (
      <Button
        title={t('assignment.openInbox')}
        onPress={() => navigation.navigate('InboxTab')}
      />
    );

  return (
    <OrderSelectionLayout
      selection={selection}
      areAssigned={state === 'assigned'}
      header={<Header title={t('tabs.DeliveryAssignmentTab')} />}>
      <Toolbar>
        {overview?.executives.length > 0 && (
          <ExecutiveLoads
            executives={overview.executives}
            selectedUserId={deliveryUserId}
            onPress={toggleExecutive}
          />
        )}
        <Segments
          options={Object.keys(STATE_ICONS).map(buildSegment)}
          value={state}
          onChange={value => setFilters({state: value})}
        />
        {list.items.length > 0 && (
          <SelectionBar
            selection={selection}
            summary={t(`assignment.states.${state}.hint`)}
          />
        )}
      </Toolbar>
      <PagedListView
        key={`${state}:${deliveryUserId}`}
        list={list}
        renderItem={renderOrder}
        emptyState={
          <EmptyState
            icon={STATE_ICONS[state]}
            title={t(`assignment.states.${state}.emptyTitle`)}
            message={t(`assignment.states.${state}.emptyMessage`)}
            onRefresh={list.load}>
            {state === 'unassigned' && nextStepButton}
          </EmptyState>
        }
      />
    </OrderSelectionLayout>
  );
});

const styles = StyleSheet.create({
  heading: {marginTop: -10, marginBottom: -16},
  areaName: {flex: 1},
});

export default DeliveryAssignmentScreen;
