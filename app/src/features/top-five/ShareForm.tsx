import { TEXT_LIMITS } from '@tracker/core/limits';
import type { TopFiveSlots } from '@tracker/core/profile/top-five';
import { truncateText } from '@tracker/core/text';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { capturePng } from '../../platform/capture-png';
import { shareFile } from '../../platform/share-file';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { RADIUS, SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { CARD_SIZE } from './card/layout.ts';
import { TopFiveCard } from './card/TopFiveCard.tsx';
import { useCardTiles, type CardTile } from './use-card-tiles.ts';
import { useLabelDraft } from './use-label-draft.ts';

function CardPreview({ label, tiles }: { label: string; tiles: readonly (CardTile | null)[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('topFive.preview', { label })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.preview}
    >
      {width > 0 && <TopFiveCard width={width} label={label} tiles={tiles} />}
    </View>
  );
}

export function ShareForm({ slots }: { slots: TopFiveSlots }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const pixelRatio = useWindowDimensions().scale;
  const { draft, setDraft, label, isValid, saveLabel } = useLabelDraft();
  const { tiles, reloadTiles } = useCardTiles(slots);
  const [isSharing, setIsSharing] = useState(false);
  const captureTarget = useRef<View>(null);
  const cardLabel = truncateText(label, TEXT_LIMITS.topFiveLabel) || t('topFive.defaultLabel');

  async function shareCard() {
    Keyboard.dismiss();
    saveLabel();
    setIsSharing(true);
    try {
      const content = await capturePng(captureTarget, CARD_SIZE);
      await shareFile({ name: 'top-5.png', mimeType: 'image/png', content });
    } catch (error) {
      console.warn(error);
      showErrorToast(t('topFive.shareFailed'));
    }
    setIsSharing(false);
  }

  const preview = <CardPreview label={cardLabel} tiles={tiles ?? []} />;
  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        {isWide && <View style={styles.column}>{preview}</View>}
        <View style={styles.column}>
          <TextField
            label={t('topFive.label')}
            value={draft}
            onChangeText={setDraft}
            placeholder={t('topFive.defaultLabel')}
            hint={t('topFive.labelHint')}
            maxCharacters={TEXT_LIMITS.topFiveLabel}
            error={isValid ? null : t('common.tooLong', { max: TEXT_LIMITS.topFiveLabel })}
            returnKeyType="done"
          />
          {!isWide && preview}
          <Button
            label={t(tiles ? 'topFive.shareImage' : 'topFive.loadingCovers')}
            icon={Share}
            isLoading={!tiles || isSharing}
            disabled={!isValid}
            onPress={() => void shareCard()}
          />
          {tiles?.some((tile) => tile?.hasCoverFailed) && (
            <Notice
              icon={ImageOff}
              title={t('topFive.missingCovers')}
              message={t('topFive.missingCoversHint')}
            >
              <Button label={t('common.retry')} variant="plain" onPress={reloadTiles} />
            </Notice>
          )}
        </View>
      </ScreenScroll>
      {/* A capture resamples what is drawn, so this copy has one device pixel per image pixel. */}
      <View ref={captureTarget} collapsable={false} style={styles.offscreen}>
        <TopFiveCard width={CARD_SIZE.width / pixelRatio} label={cardLabel} tiles={tiles ?? []} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-start' },
  column: { flex: 1, maxWidth: 520, gap: SPACING.lg },
  preview: {
    width: '100%',
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  offscreen: { position: 'absolute', top: 0, left: -10_000, pointerEvents: 'none' },
});
