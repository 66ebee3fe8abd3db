import {useCallback, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  ListCard,
  OptimizeOrderControl,
  Section,
  SelectSheet,
  Text,
} from '../../../components';
import {MAX_STOP_COUNT} from '../../../constants/limits';
import {useWorkspaceStore} from '../../../hooks';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {listIds, moveItem} from '../../../utils/collections';
import {describeRetailer} from '../Network/party-rows';
import {RoutePreview} from './RoutePreview';
import {StopRow} from './StopRow';
import {StopSheet} from './StopSheet';

/** The field `retailerIds` of a route: its shops in visiting order, with a map. */
export const StopsField = ({form}) => {
  const {t} = useTranslation();
  const retailerStore = useWorkspaceStore(RetailerStore);
  const {control, getValues} = form;
  const {field, fieldState} = useController({
    control,
    name: 'retailerIds',
    rules: {
      validate: ({length}) =>
        length <= MAX_STOP_COUNT ||
        t('errors.list_too_long', {max: MAX_STOP_COUNT}),
    },
  });
  const {value: stops, onChange: setStops} = field;
  const [isChoosing, setIsChoosing] = useState(false);
  const [openIndex, setOpenIndex] = useState(null);

  // Stable, so that a move renders only the rows that change.
  const moveStop = useCallback(
    (fromIndex, toIndex) =>
      setStops(moveItem(getValues('retailerIds'), fromIndex, toIndex)),
    [getValues, setStops],
  );
  const sortStops = retailerIds =>
    setStops(
      retailerIds.map(retailerId => stops.find(({id}) => id === retailerId)),
    );

  return (
    <Section title={t('salesRoutes.stops')}>
      <RoutePreview stops={stops} />
      <OptimizeOrderControl retailerIds={listIds(stops)} onChange={sortStops} />
      <Field error={fieldState.error?.message}>
        <Button
          compact
          variant="dashed"
          icon="plus"
          title={t('salesRoutes.addShops')}
          onPress={() => setIsChoosing(true)}
        />
      </Field>
      {stops.length > 0 && (
        <Text variant="caption">{t('salesRoutes.stopsHint')}</Text>
      )}
      {stops.length > 0 && (
        <ListCard>
          {stops.map((stop, index) => (
            <StopRow
              key={stop.id}
              stop={stop}
              index={index}
              isLast={index === stops.length - 1}
              onMove={moveStop}
              onOpen={setOpenIndex}
            />
          ))}
        </ListCard>
      )}
      {isChoosing && (
        <SelectSheet
          isMultiple
          title={t('salesRoutes.addShops')}
          emptyMessage={t('salesRoutes.noShops')}
          createList={() =>
            retailerStore.createList({
              active: true,
              areaId: getValues('areaId')?.id,
            })
          }
          describeItem={describeRetailer}
          value={stops}
          onChange={setStops}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {openIndex !== null && (
        <StopSheet
          name={stops[openIndex].name}
          index={openIndex}
          stopCount={stops.length}
          onMove={toIndex => moveStop(openIndex, toIndex)}
          onRemove={() =>
            setStops(stops.filter((_, index) => index !== openIndex))
          }
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
};
