import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { signInWithApple, type SignInResult } from './sign-in.ts';
import { useAccountTask } from './use-account-task.ts';

export function AppleSignInButton({ onResult }: { onResult: (result: SignInResult) => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { appleSignIn } = runtime.services;
  const { runTask, isRunning, errorMessage } = useAccountTask();
  const startSignIn = () =>
    runTask(async () => onResult(await signInWithApple(runtime, appleSignIn)));
  return (
    <>
      {isRunning ? (
        <Button
          label={t('account.signingIn')}
          variant="secondary"
          isLoading
          onPress={startSignIn}
        />
      ) : (
        <appleSignIn.Button label={t('account.apple.button')} onPress={startSignIn} />
      )}
      <ErrorMessage message={errorMessage} />
    </>
  );
}
