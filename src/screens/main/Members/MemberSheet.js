import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Sheet, Text} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {MemberStore} from '../../../models/member/member-store';
import {getErrorMessage} from '../../../utils/errors';
import {showToast} from '../../../utils/toasts';

const ACTION_VARIANTS = {
  resend: 'primary',
  enable: 'primary',
  revoke: 'danger',
  disable: 'danger',
};

/** Explains a member's status and offers its actions; mount it to open it. */
export const MemberSheet = ({member, onClose}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(MemberStore);
  const isOwn = member.id === useWorkspace().membership.id;
  const [error, setError] = useState(null);

  const performAction = async action => {
    await store.performAction(member.id, action);
    onClose();
    showToast(t(`members.results.${action}`));
  };

  return (
    <Sheet isOpen title={member.name || member.identifier} onClose={onClose}>
      <Text>
        {t(`members.explanations.${isOwn ? 'own' : member.status}`, {
          role: t(`roles.${member.role}`),
        })}
      </Text>
      {error && <Notice tone="danger" text={getErrorMessage(error)} />}
      {member.allowedActions.map(action => (
        <Button
          key={action}
          variant={ACTION_VARIANTS[action]}
          title={t(`members.actions.${action}`)}
          onPress={() => performAction(action).catch(setError)}
        />
      ))}
    </Sheet>
  );
};
