import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import {useResourceWatch, useWorkspaceStore} from '../../../hooks';
import {CompanyStore} from '../../../models/company/company-store';
import {spacing} from '../../../theme';

/** Each `key` is a flag of the server's SetupProgress. */
const STEPS = [
  {key: 'hasProduct', icon: 'archive-outline', route: 'ProductForm'},
  {key: 'hasDistributor', icon: 'warehouse', route: 'DistributorForm'},
  {key: 'hasRetailer', icon: 'storefront-outline', route: 'RetailerForm'},
  {key: 'hasInvite', icon: 'account-plus-outline', route: 'NetworkTab'},
];

/** The steps to a company's first order. It renders nothing once all are done. */
export const SetupChecklist = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setupProgress} = useWorkspaceStore(CompanyStore);
  useResourceWatch(setupProgress);
  const progress = setupProgress.data;
  const doneCount = STEPS.filter(({key}) => progress?.[key]).length;
  if (!progress || doneCount === STEPS.length) {
    return null;
  }

  return (
    <ListCard>
      <Column style={styles.heading}>
        <Row spread>
          <Text variant="title" role="heading" style={styles.title}>
            {t('checklist.title')}
          </Text>
          <Text variant="label" color="primary">
            {t('checklist.progress', {done: doneCount, total: STEPS.length})}
          </Text>
        </Row>
        <ProgressBar progress={doneCount / STEPS.length} />
      </Column>
      {STEPS.map(({key, icon, route}) => {
        const isDone = progress[key];
        return (
          <ListRow
            key={key}
            leading={
              <IconTile
                icon={isDone ? 'check' : icon}
                tone={isDone ? 'success' : 'primary'}
              />
            }
            title={t(`checklist.${key}.title`)}
            subtitle={isDone ? t('common.done') : t(`checklist.${key}.hint`)}
            subtitleColor={isDone ? 'success' : 'muted'}
            onPress={isDone ? undefined : () => navigation.navigate(route)}
          />
        );
      })}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  heading: {paddingVertical: spacing.card},
  title: {flexShrink: 1},
});
