import type { Appearance } from '@tracker/core/cosmetics/appearance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../data/hooks/use-library.ts';
import { Seal } from '../../../ui/Seal.tsx';
import { DARK_COLORS } from '../../../ui/theme.ts';
import { Avatar } from '../../cosmetics/Avatar.tsx';
import { TIER_COLORS } from '../../cosmetics/title-styles.ts';
import { CardText } from './CardText.tsx';
import { FOOTER_BOX, getBoxStyle } from './layout.ts';

export function CardFooter({ appearance, scale }: { appearance: Appearance; scale: number }) {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { bannerId, frameId, title } = appearance;
  return (
    <View style={[getBoxStyle(FOOTER_BOX, scale), styles.footer, { gap: 14 * scale }]}>
      <View style={{ marginLeft: -20 * scale, marginRight: -8 * scale }}>
        <Avatar
          size={108 * scale}
          bannerId={bannerId}
          frameId={frameId}
          displayName={displayName}
        />
      </View>
      <View style={styles.reader}>
        <CardText
          text={displayName || t('settings.displayName.neutral')}
          font="display"
          size={28 * scale}
          color={DARK_COLORS.text}
          maxHeight={54 * scale}
        />
        {title && (
          <CardText
            text={t(`cosmetics.titleNames.${title.id}`)}
            font="bold"
            size={24 * scale}
            color={TIER_COLORS[title.tier].base}
          />
        )}
      </View>
      <View style={styles.seal}>
        <Seal size={60 * scale} />
      </View>
      <CardText
        text={t('common.appName').replace(' ', '\n')}
        font="display"
        size={22 * scale}
        color={DARK_COLORS.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  reader: { flex: 1 },
  seal: { transform: [{ rotate: '-6deg' }] },
});
