import type { AppleButtonProps, AppleSignIn } from '@tracker/app/src/platform/apple-sign-in.ts';
import { createStyles } from '@tracker/app/src/ui/create-styles.ts';
import { Text } from '@tracker/app/src/ui/Text.tsx';
import { RADIUS } from '@tracker/app/src/ui/theme.ts';
import { Touchable } from '@tracker/app/src/ui/Touchable.tsx';
import { appleCredentialSchema } from '@tracker/core/api/account';
import { AUTHORIZE_PATH } from './paths.ts';

function StandInAppleButton({ label, onPress }: AppleButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="bodyStrong" color="background" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Signs in as the Apple ID that is selected on the control page. */
export function createStandInAppleSignIn(standInUrl: string): AppleSignIn {
  return {
    Button: StandInAppleButton,
    isAvailable: async () => true,
    async requestCredential(nonce) {
      const response = await fetch(standInUrl + AUTHORIZE_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ nonce }),
      });
      return appleCredentialSchema.nullable().parse(await response.json());
    },
  };
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
}));
