import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  Card,
  DirectionsButton,
  Header,
  Notice,
  Row,
  Screen,
  ScreenContent,
  Text,
  ValueRow,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {formatCategory} from '../../../models/retailer/category';
import {isSameBrand} from '../../../models/survey/brands';
import {SurveyStore} from '../../../models/survey/survey-store';
import {radii, useColors} from '../../../theme';
import {formatDateTime} from '../../../utils/dates';

/** Shows `route.params.survey`, which can still be in the queue. */
const SurveyDetailScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {membership, services} = useWorkspace();
  const {survey} = route.params;
  const {shopName, lat, lng, brandsPresent, topBrand} = survey;
  const isConverted = useWorkspaceStore(SurveyStore).isConverted(survey);
  const isScout = membership.role === 'scout';

  return (
    <Screen
      header={
        <Header
          title={shopName}
          subtitle={formatCategory(survey.category)}
          action={
            <DirectionsButton isPlain name={shopName} lat={lat} lng={lng} />
          }
        />
      }
      footer={
        isScout &&
        !isConverted && (
          <Button
            grow
            icon="store-plus-outline"
            title={t('surveys.convert')}
            onPress={() => navigation.replace('NewRetailer', {survey})}
          />
        )
      }>
      <ScreenContent>
        <services.MapView
          accessibilityLabel={t('surveys.map', {name: shopName})}
          center={{lat, lng}}
          pins={[
            {
              id: survey.clientId,
              lat,
              lng,
              color: colors.primary,
              title: shopName,
            },
          ]}
          style={styles.map}
        />
        {isConverted && <Notice tone="success" text={t('surveys.converted')} />}
        <Card title={t('surveyForm.brands')}>
          {brandsPresent.length === 0 ? (
            <Text color="muted">{t('surveys.noBrands')}</Text>
          ) : (
            <Row wrap>
              {brandsPresent.map(brand => (
                <Badge
                  key={brand}
                  text={brand}
                  {...(isSameBrand(brand, topBrand) && {
                    tone: 'warning',
                    icon: 'star',
                  })}
                />
              ))}
            </Row>
          )}
        </Card>
        <Card>
          <ValueRow label={t('surveys.topBrand')} value={topBrand ?? '–'} />
          <ValueRow
            label={t('surveys.surveyedAt')}
            value={formatDateTime(survey.surveyedAt)}
          />
          {!isScout && (
            <ValueRow label={t('roles.scout')} value={survey.scoutName} />
          )}
        </Card>
        {Boolean(survey.notes) && (
          <Card title={t('surveys.notes')}>
            <Text>{survey.notes}</Text>
          </Card>
        )}
      </ScreenContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  map: {height: 170, borderRadius: radii.card},
});

export default SurveyDetailScreen;
