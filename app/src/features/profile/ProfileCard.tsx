import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/hooks/use-library.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { Avatar } from '../cosmetics/Avatar.tsx';
import { Banner } from '../cosmetics/Banner.tsx';
import { BannerAnimation } from '../cosmetics/BannerAnimation.tsx';
import { TitleBadge } from '../cosmetics/TitleBadge.tsx';
import { useAppearance } from '../cosmetics/use-appearance.ts';
import { DisplayNameSheet } from '../settings/DisplayNameSheet.tsx';

const AVATAR_SIZE = 120;

/** The reader's name with every equipped cosmetic. `children` are drawn below them. */
export function ProfileCard({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const bannerAspectRatio = useIsWideLayout() ? 1.7 : 2;
  const { displayName } = useProfile();
  const { bannerId, frameId, animationId, title } = useAppearance();
  const [isEditingName, setIsEditingName] = useState(false);
  const name = displayName || t('settings.displayName.neutral');
  return (
    <Card isFlush>
      <View style={{ aspectRatio: bannerAspectRatio }}>
        <Banner id={bannerId} />
        {animationId && <BannerAnimation id={animationId} />}
      </View>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Avatar
            size={AVATAR_SIZE}
            bannerId={bannerId}
            frameId={frameId}
            displayName={displayName}
          />
        </View>
        <View style={styles.text}>
          <Touchable
            label={t('profile.editName', { name })}
            onPress={() => setIsEditingName(true)}
            style={styles.nameButton}
          >
            <Text variant="heading" numberOfLines={3} style={styles.name}>
              {name}
            </Text>
            <Icon icon={Pencil} size={14} color="textMuted" />
          </Touchable>
          {title && <TitleBadge title={title} />}
        </View>
      </View>
      {children}
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  avatar: { marginTop: -AVATAR_SIZE * 0.38 },
  text: { flex: 1, justifyContent: 'center', paddingBottom: SPACING.lg },
  nameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
