import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  EmptyState,
  IconButton,
  ListRow,
  PagedListView,
  SearchField,
  Text,
  Toolbar,
} from '../../../components';
import {useServices} from '../../../hooks';
import {formatDate} from '../../../utils/dates';

/** A searchable list of shops to call. `getNote(retailer)` adds a line to each row. */
export const RetailerFollowUpList = observer(
  ({list, showsArea, getNote, emptyTitle, emptyMessage}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {links} = useServices();

    const renderRetailer = retailer => {
      const lastOrder = retailer.lastOrderDate
        ? t('followUp.lastOrder', {date: formatDate(retailer.lastOrderDate)})
        : t('followUp.noOrder');
      return (
        <ListRow
          leading={<Avatar name={retailer.name} />}
          title={retailer.name}
          onPress={() =>
            navigation.navigate('RetailerDetail', {retailerId: retailer.id})
          }
          subtitle={
            showsArea ? `${retailer.areaName} · ${lastOrder}` : lastOrder
          }
          action={
            <IconButton
              icon="phone-outline"
              tone="primary"
              label={t('common.call', {name: retailer.name})}
              onPress={() => links.callPhone(retailer.phone)}
            />
          }>
          {getNote && (
            <Text variant="caption" color="warning">
              {getNote(retailer)}
            </Text>
          )}
        </ListRow>
      );
    };

    return (
      <>
        {!list.isEmpty && (
          <Toolbar>
            <SearchField list={list} placeholder={t('followUp.search')} />
          </Toolbar>
        )}
        <PagedListView
          list={list}
          isGrouped
          renderItem={renderRetailer}
          emptyState={
            <EmptyState
              icon="store-check-outline"
              tone="success"
              title={emptyTitle}
              message={emptyMessage}
              onRefresh={list.load}
            />
          }
        />
      </>
    );
  },
);
