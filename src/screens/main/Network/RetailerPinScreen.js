import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {
  Button,
  Card,
  FormScreen,
  LocationErrorNotice,
  Row,
  Text,
  TextField,
} from '../../../components';
import {useServerForm, useServices, useWorkspaceStore} from '../../../hooks';
import {
  formatCoordinate,
  parseCoordinate,
  parsePin,
} from '../../../models/retailer/pin';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {radii, spacing, useColors} from '../../../theme';
import {hasPin} from '../../../utils/distance';
import {showToast} from '../../../utils/toasts';

const AXES = ['lat', 'lng'];
// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const RetailerPinScreen = ({route}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {MapView, location} = useServices();
  const store = useWorkspaceStore(RetailerStore);
  const {retailer} = route.params;
  const form = useServerForm(
    hasPin(retailer)
      ? {lat: String(retailer.lat), lng: String(retailer.lng)}
      : {lat: '', lng: ''},
  );
  const pin = parsePin(useWatch({control: form.control}));
  // Holds the camera still between taps. Without it, the camera follows the pin.
  const [fixedCenter, setFixedCenter] = useState(null);
  const [locationErrorCode, setLocationErrorCode] = useState(null);

  const movePin = point =>
    AXES.forEach(axis =>
      form.setValue(axis, formatCoordinate(point[axis]), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );
  const movePinToTap = point => {
    setFixedCenter(fixedCenter ?? pin ?? point);
    movePin(point);
  };
  const movePinToPhone = async () => {
    setLocationErrorCode(null);
    try {
      movePin(await location.getCurrentPosition());
      setFixedCenter(null);
    } catch (error) {
      setLocationErrorCode(error.code);
    }
  };
  const savePin = point => store.updateRetailer(retailer.id, point);
  const submitPin = async values => {
    await savePin(parsePin(values));
    showToast(t('pin.saved'));
  };
  const deletion = hasPin(retailer) && {
    title: t('pin.deleteTitle'),
    message: t('pin.missingHint'),
    successText: t('pin.deleted'),
    onDelete: () => savePin({lat: null, lng: null}),
  };

  return (
    <FormScreen
      form={form}
      title={t('pin.title')}
      subtitle={retailer.name}
      deletion={deletion}
      onSubmit={submitPin}>
      {MapView.isAvailable() && (
        <>
          <MapView
            accessibilityLabel={t('pin.map')}
            pins={
              pin
                ? [
                    {
                      ...pin,
                      id: retailer.id,
                      title: retailer.name,
                      color: colors.primary,
                    },
                  ]
                : []
            }
            center={fixedCenter ?? pin ?? undefined}
            onPress={movePinToTap}
            style={styles.map}
          />
          <Text variant="caption" align="center">
            {t('pin.mapHint')}
          </Text>
        </>
      )}
      <Button
        compact
        variant="secondary"
        icon="crosshairs-gps"
        title={t('pin.useLocation')}
        onPress={movePinToPhone}
      />
      {locationErrorCode && <LocationErrorNotice code={locationErrorCode} />}
      <Card>
        <Row gap={spacing.gap}>
          {AXES.map(axis => (
            <TextField
              grow
              key={axis}
              control={form.control}
              name={axis}
              rules={{
                validate: text =>
                  parseCoordinate(text, axis) !== null ||
                  t(`pin.invalid.${axis}`),
                onChange: () => setFixedCenter(null),
              }}
              label={t(`pin.${axis}`)}
              keyboardType={KEYBOARD_TYPE}
            />
          ))}
        </Row>
      </Card>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  map: {height: 300, borderRadius: radii.card},
});

export default RetailerPinScreen;
