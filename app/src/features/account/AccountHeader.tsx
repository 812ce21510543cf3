import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../ui/create-styles.ts';
import { Seal } from '../../ui/Seal.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

const ICONS = {
  loading: Shield,
  unreachable: Shield,
  unprotected: Shield,
  protected: ShieldCheck,
  revoked: LogOut,
};

export type Protection = keyof typeof ICONS;

interface AccountHeaderProps {
  protection: Protection;
  /** The main action. */
  children: ReactNode;
}

export function AccountHeader({ protection, children }: AccountHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.seal}>
          <Seal size={52} icon={ICONS[protection]} />
        </View>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {t(`account.protection.${protection}.title`)}
        </Text>
      </View>
      <Text color="textMuted">{t(`account.protection.${protection}.message`)}</Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: colors.accentSoft },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  seal: { transform: [{ rotate: '-6deg' }] },
  title: { flex: 1 },
}));
