import {observer} from 'mobx-react-lite';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../hooks';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errors';
import {Divider} from '../Card/Card';
import {ConfirmDialog} from '../ConfirmDialog/ConfirmDialog';
import {Notice} from '../Notice/Notice';
import {WorkspaceRow} from './WorkspaceRow';

/** The user's memberships and invites. Choosing one opens it, then calls `onChosen`. */
export const WorkspaceList = observer(({onChosen}) => {
  const {t} = useTranslation();
  const account = useAccount();
  const [inviteToDecline, setInviteToDecline] = useState(null);
  const [error, setError] = useState(null);

  const openWorkspace = membershipId => {
    onChosen?.();
    account.openWorkspace(membershipId);
  };

  return (
    <View>
      {error && (
        <Notice
          tone="danger"
          text={getErrorMessage(error)}
          style={styles.error}
        />
      )}
      {account.memberships.data.map((membership, index) => (
        <Fragment key={membership.id}>
          {index > 0 && <Divider />}
          <WorkspaceRow
            membership={membership}
            onOpen={() => openWorkspace(membership.id)}
            onDecline={() => setInviteToDecline(membership)}
            onAccept={() => account.acceptInvite(membership.id).catch(setError)}
          />
        </Fragment>
      ))}
      <ConfirmDialog
        isOpen={inviteToDecline !== null}
        title={t('workspaces.declineTitle')}
        message={t('workspaces.declineMessage', {
          name: inviteToDecline?.orgName,
        })}
        confirmTitle={t('workspaces.decline')}
        onConfirm={() =>
          account.declineInvite(inviteToDecline.id).catch(setError)
        }
        onClose={() => setInviteToDecline(null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({error: {marginTop: spacing.card}});
