import type { AccountStatus } from '@tracker/core/api/account';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSWRImmutable from 'swr/immutable';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { playSuccessHaptic } from '../../platform/haptics.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { showToast } from '../../ui/toast.tsx';
import { ACCOUNT_STATUS_REQUEST } from './account-requests.ts';
import { AccountHeader, type Protection } from './AccountHeader.tsx';
import { AppleSignInButton } from './AppleSignInButton.tsx';
import { EnterRecoveryCodeSheet } from './EnterRecoveryCodeSheet.tsx';
import { LibraryChoiceSheet } from './LibraryChoiceSheet.tsx';
import { NewAccountSheet } from './NewAccountSheet.tsx';
import { RecoveryCodeSheet } from './RecoveryCodeSheet.tsx';
import type { PendingSignIn, SignInResult } from './sign-in.ts';
import { useSessionState } from './use-session-state.ts';

type OpenSheet =
  | { name: 'recoveryCode' | 'enterCode' | 'newAccount' }
  | { name: 'choice'; pending: PendingSignIn };

const DONE_ICON = <Icon icon={CircleCheck} color="success" />;

function getProtection(status: AccountStatus | undefined, isLoading: boolean): Protection {
  if (!status) return isLoading ? 'loading' : 'unreachable';
  const isProtected = status.isAppleLinked || status.recoveryCodeCreatedAt !== null;
  return isProtected ? 'protected' : 'unprotected';
}

function getAppleState(status: AccountStatus | undefined, isSupported: boolean) {
  if (status?.isAppleSignInEnabled === false) return 'disabled';
  if (status?.isAppleLinked) return 'linked';
  return isSupported ? 'available' : 'unsupported';
}

/** How the library can be recovered, and the ways to sign in. */
export function AccountCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { appleSignIn } = useRuntime().services;
  const isRevoked = useSessionState() === 'revoked';
  const request = useCachedRequest(isRevoked ? null : ACCOUNT_STATUS_REQUEST);
  const appleSupport = useSWRImmutable('apple-sign-in-support', () => appleSignIn.isAvailable());
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const status = request.data;
  const protection = isRevoked ? 'revoked' : getProtection(status, request.isLoading);
  const isAppleStateKnown = (isRevoked || status !== undefined) && !appleSupport.isLoading;
  const appleState = isAppleStateKnown ? getAppleState(status, appleSupport.data === true) : null;
  const codeCreatedAt = status?.recoveryCodeCreatedAt ?? null;
  const closeSheet = () => setSheet(null);
  const refetchStatus = () => void request.refetch();

  function reportSuccess(message: string): void {
    closeSheet();
    refetchStatus();
    playSuccessHaptic();
    showToast(message);
  }

  function handleSignInResult(result: SignInResult, sameAccountMessage: string): void {
    if (result.outcome === 'needs_choice') setSheet({ name: 'choice', pending: result.pending });
    if (result.outcome === 'same_account') reportSuccess(sameAccountMessage);
    if (result.outcome === 'signed_in') reportSuccess(t('account.signedIn'));
  }

  return (
    <Card isFlush>
      <AccountHeader protection={protection}>
        {protection === 'unreachable' && (
          <Button label={t('common.retry')} onPress={refetchStatus} />
        )}
        {appleState === 'available' && (
          <AppleSignInButton
            onResult={(result) => handleSignInResult(result, t('account.apple.linkedNotice'))}
          />
        )}
      </AccountHeader>

      {appleState !== null && appleState !== 'available' && (
        <ListRow
          icon={Link}
          title={t('account.apple.title')}
          description={t(`account.apple.${appleState}`)}
          accessory={appleState === 'linked' ? DONE_ICON : null}
        />
      )}
      {status && (
        <ListRow
          icon={KeyRound}
          title={t('account.recoveryCode.title')}
          description={
            codeCreatedAt === null
              ? t('account.recoveryCode.missing')
              : t('account.recoveryCode.createdOn', { date: formatDate(codeCreatedAt) })
          }
          accessory={codeCreatedAt === null ? undefined : DONE_ICON}
          onPress={() => setSheet({ name: 'recoveryCode' })}
        />
      )}
      <ListRow
        icon={CloudDownload}
        title={t('account.enterCode.title')}
        description={t('account.enterCode.description')}
        onPress={() => setSheet({ name: 'enterCode' })}
      />
      {isRevoked && (
        <ListRow
          icon={UserRoundPlus}
          title={t('account.newAccount.title')}
          description={t('account.newAccount.description')}
          onPress={() => setSheet({ name: 'newAccount' })}
        />
      )}

      {sheet?.name === 'recoveryCode' && (
        <RecoveryCodeSheet
          hasCode={codeCreatedAt !== null}
          onCreated={refetchStatus}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'enterCode' && (
        <EnterRecoveryCodeSheet
          onResult={(result) => handleSignInResult(result, t('account.enterCode.sameAccount'))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'choice' && (
        <LibraryChoiceSheet
          pending={sheet.pending}
          onSignedIn={() => reportSuccess(t('account.signedIn'))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'newAccount' && (
        <NewAccountSheet
          onCreated={() => reportSuccess(t('account.newAccount.done'))}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
