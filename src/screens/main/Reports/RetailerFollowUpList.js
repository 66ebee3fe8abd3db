import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  CallButton,
  ListRow,
  RecordList,
  Text,
  joinDetails,
} from '../../../components';
import {useIsNarrow} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {formatDate} from '../../../utils/dates';

/** A searchable list of shops to call. `getNote(retailer)` adds a line to each row. */
export const RetailerFollowUpList = ({
  list,
  showsArea,
  getNote,
  emptyTitle,
  emptyMessage,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  const renderRetailer = retailer => {
    const lastOrder = retailer.lastOrderDate
      ? t('followUp.lastOrder', {date: formatDate(retailer.lastOrderDate)})
      : t('followUp.noOrder');
    return (
      <ListRow
        leading={!isNarrow && <Avatar name={retailer.name} />}
        title={retailer.name}
        onPress={() =>
          navigation.navigate('RetailerDetail', {retailerId: retailer.id})
        }
        subtitle={
          showsArea
            ? joinDetails([formatAreaName(retailer.areaName), lastOrder])
            : lastOrder
        }
        action={<CallButton name={retailer.name} phone={retailer.phone} />}>
        {getNote && (
          <Text variant="caption" color="warning">
            {getNote(retailer)}
          </Text>
        )}
      </ListRow>
    );
  };

  return (
    <RecordList
      isGrouped
      list={list}
      searchPlaceholder={t('followUp.search')}
      empty={{
        icon: 'store-check-outline',
        tone: 'success',
        title: emptyTitle,
        message: emptyMessage,
      }}
      renderItem={renderRetailer}
    />
  );
};
