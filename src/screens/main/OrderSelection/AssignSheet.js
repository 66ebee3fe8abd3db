import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  ChoiceRow,
  Column,
  Field,
  FormError,
  ListSkeleton,
  ResourceView,
  Sheet,
  Text,
} from '../../../components';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {describeLoad} from '../../../models/delivery/delivery-labels';
import {DeliveryPlanningStore} from '../../../models/delivery/delivery-planning-store';

const InvitePrompt = ({onLeave}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openInvite = () => {
    onLeave();
    navigation.navigate('Invite');
  };
  return (
    <>
      <Text>{t('assignment.noExecutives')}</Text>
      <Button icon="plus" title={t('members.invite')} onPress={openInvite} />
    </>
  );
};

/** Chooses a delivery executive for `onAssign(executive)`; mount it to open it. */
export const AssignSheet = observer(({title, onAssign, onClose}) => {
  const {t} = useTranslation();
  const {overview} = useWorkspaceStore(DeliveryPlanningStore);
  const executives = (overview.data?.executives ?? []).filter(
    ({active}) => active,
  );
  const findExecutive = userId =>
    executives.length === 1
      ? executives[0]
      : executives.find(executive => executive.userId === userId);
  const form = useServerForm({userId: null});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'userId',
    rules: {
      validate: userId =>
        Boolean(findExecutive(userId)) || t('assignment.executiveRequired'),
    },
  });
  const submitAssignment = form.submitWith(async ({userId}) => {
    await onAssign(findExecutive(userId));
    onClose();
  });

  const renderExecutive = executive => (
    <ChoiceRow
      key={executive.userId}
      role="radio"
      isSelected={executive === findExecutive(field.value)}
      leading={<Avatar name={executive.name} tone="violet" />}
      title={executive.name}
      subtitle={describeLoad(executive)}
      onPress={() => field.onChange(executive.userId)}
    />
  );
  const footer = executives.length > 0 && (
    <>
      {fieldState.error && <Field error={fieldState.error.message} />}
      <FormError control={form.control} />
      <Button title={t('assignment.assign')} onPress={submitAssignment} />
    </>
  );

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <ResourceView resource={overview} skeleton={<ListSkeleton count={2} />}>
        {() =>
          executives.length > 0 ? (
            <Column gap={0} role="radiogroup">
              {executives.map(renderExecutive)}
            </Column>
          ) : (
            <InvitePrompt onLeave={onClose} />
          )
        }
      </ResourceView>
    </Sheet>
  );
});
