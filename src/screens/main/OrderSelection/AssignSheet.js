import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Column,
  Field,
  FormError,
  Icon,
  ListRow,
  Notice,
  ResourceView,
  Sheet,
  Skeleton,
} from '../../../components';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {describeLoad} from '../../../models/delivery/delivery-labels';
import {DeliveryPlanningStore} from '../../../models/delivery/delivery-planning-store';

/** Chooses a delivery executive for `onAssign(executive)`; mount it to open it. */
export const AssignSheet = ({title, onAssign, onClose}) => {
  const {t} = useTranslation();
  const {overview} = useWorkspaceStore(DeliveryPlanningStore);
  const form = useServerForm({executive: null});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'executive',
    rules: {required: t('assignment.executiveRequired')},
  });
  const submit = form.submitWith(async ({executive}) => {
    await onAssign(executive);
    onClose();
  });

  const renderExecutive = executive => {
    const isSelected = executive.userId === field.value?.userId;
    return (
      <ListRow
        key={executive.userId}
        role="radio"
        aria-checked={isSelected}
        leading={<Avatar name={executive.name} tone="violet" />}
        title={executive.name}
        subtitle={describeLoad(executive)}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'muted'}
          />
        }
        onPress={() => field.onChange(executive)}
      />
    );
  };
  const renderChoices = ({executives}) => {
    const activeExecutives = executives.filter(executive => executive.active);
    return activeExecutives.length > 0 ? (
      <Column gap={0} role="radiogroup">
        {activeExecutives.map(renderExecutive)}
      </Column>
    ) : (
      <Notice text={t('assignment.noExecutives')} />
    );
  };

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <>
          {fieldState.error && <Field error={fieldState.error.message} />}
          <FormError control={form.control} />
          <Button title={t('assignment.assign')} onPress={submit} />
        </>
      }>
      <ResourceView
        resource={overview}
        skeleton={<Skeleton hasTile count={2} />}>
        {renderChoices}
      </ResourceView>
    </Sheet>
  );
};
