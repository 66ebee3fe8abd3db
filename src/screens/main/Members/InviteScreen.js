import {useTranslation} from 'react-i18next';
import {
  Card,
  FormScreen,
  IdentifierField,
  PickerField,
} from '../../../components';
import {useServerForm, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {
  MemberStore,
  ROLES_BY_ORG_TYPE,
} from '../../../models/member/member-store';
import {showToast} from '../../../utils/toasts';

/**
 * Invites into the organization in `route.params`, by default the workspace's own. The parameters
 * `identifier` and `initialRole` fill the form in advance.
 */
const InviteScreen = ({route}) => {
  const {t} = useTranslation();
  const {membership} = useWorkspace();
  const store = useWorkspaceStore(MemberStore);
  const {orgId, orgType, orgName, identifier, initialRole} = {
    ...membership,
    ...route.params,
  };
  const roles = ROLES_BY_ORG_TYPE[orgType];
  const defaultRole =
    orgId === membership.orgId && orgType === 'distributor'
      ? 'delivery'
      : roles[0];
  const form = useServerForm({
    identifier: identifier ?? '',
    role: initialRole ?? defaultRole,
  });

  const sendInvite = async values => {
    await store.invite({...values, orgId});
    showToast(t('members.invited'));
  };

  return (
    <FormScreen
      form={form}
      title={t('members.invite')}
      subtitle={orgName}
      submitTitle={t('members.sendInvite')}
      onSubmit={sendInvite}>
      <Card>
        <IdentifierField
          control={form.control}
          hint={t('members.identifierHint')}
          autoComplete="off"
          autoFocus={!identifier}
        />
        {roles.length > 1 && (
          <PickerField
            control={form.control}
            name="role"
            label={t('members.role')}
            hint={t(`members.roleHints.${form.watch('role')}`)}
            options={roles.map(role => ({
              value: role,
              label: t(`roles.${role}`),
            }))}
          />
        )}
      </Card>
    </FormScreen>
  );
};

export default InviteScreen;
