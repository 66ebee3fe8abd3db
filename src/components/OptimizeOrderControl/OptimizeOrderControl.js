import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspaceStore} from '../../hooks';
import {RouteOptimizationStore} from '../../models/route/route-optimization-store';
import {formatNumber} from '../../utils/format-number';
import {runWithToast} from '../../utils/toasts';
import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';

const MIN_STOP_COUNT = 3;

const buildOrderKey = retailerIds => [...new Set(retailerIds)].join();

const formatKilometers = meters => formatNumber(meters / 1000, 1);

const OptimizationResult = ({result, onUndo}) => {
  const {t} = useTranslation();
  const before = formatKilometers(result.originalDistanceM);
  const after = formatKilometers(result.distanceM);
  const isChanged =
    buildOrderKey(result.retailerIds) !== buildOrderKey(result.previousIds);
  const notes = [
    t('optimize.method'),
    result.unpinnedCount > 0 &&
      t('optimize.unpinned', {count: result.unpinnedCount}),
  ];
  return (
    <Column gap={6} aria-live="polite">
      <Notice
        tone="success"
        icon="map-marker-path"
        text={
          isChanged
            ? t('optimize.shortened', {before, after})
            : t('optimize.unchanged', {after})
        }
        action={isChanged && {title: t('optimize.undo'), onPress: onUndo}}
      />
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </Column>
  );
};

/**
 * Offers a shorter order of `retailerIds`, and then its undo. Both go to `onChange`, which may
 * return a promise. The result stays until the stops change in another way.
 */
export const OptimizeOrderControl = ({retailerIds, onChange}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(RouteOptimizationStore);
  const [result, setResult] = useState(null);
  const orderKey = buildOrderKey(retailerIds);
  const latestOrderKeyRef = useRef(orderKey);
  useEffect(() => {
    latestOrderKeyRef.current = orderKey;
  }, [orderKey]);

  const optimizeOrder = async () => {
    const route = await store.optimizeStops(retailerIds);
    // Applying the reply would undo an edit that was made during the request.
    if (latestOrderKeyRef.current === orderKey) {
      await onChange(route.retailerIds);
      setResult({...route, previousIds: retailerIds});
    }
  };

  if (result && buildOrderKey(result.retailerIds) === orderKey) {
    const undoOptimization = () =>
      runWithToast(() => onChange(result.previousIds));
    return <OptimizationResult result={result} onUndo={undoOptimization} />;
  }
  return new Set(retailerIds).size < MIN_STOP_COUNT ? null : (
    <Button
      compact
      variant="secondary"
      icon="map-marker-path"
      title={t('optimize.action')}
      onPress={() => runWithToast(optimizeOrder)}
    />
  );
};
