import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';
import type { ListSharingControls } from './use-list-sharing.ts';

function LinkRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  // Android ignores `url`, and iOS shows a preview only for it.
  const shareContent = Platform.OS === 'ios' ? { url } : { message: url };
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        label={url}
        accessibilityHint={t('lists.sharing.open')}
        onPress={() => openUrl(url)}
        style={styles.link}
      >
        <Text variant="caption" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <Icon icon={ExternalLink} size={16} color="textMuted" />
      </Touchable>
      {Platform.OS !== 'web' && (
        <IconButton
          icon={ShareIcon}
          label={t('lists.sharing.send')}
          variant="secondary"
          onPress={() =>
            void Share.share(shareContent).catch(() =>
              showErrorToast(t('lists.sharing.sendFailed')),
            )
          }
        />
      )}
    </View>
  );
}

function SharedListActions({ url, sharing }: { url: string; sharing: ListSharingControls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <LinkRow url={url} />
      <View style={styles.row}>
        <Button
          label={t('lists.sharing.copy')}
          icon={Copy}
          onPress={() => void sharing.copyLink(url)}
          style={styles.action}
        />
        <Button
          label={t('lists.sharing.stop')}
          variant="secondary"
          isLoading={sharing.isBusy}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('lists.sharing.stopQuestion')}
          message={t('lists.sharing.stopMessage')}
          confirmLabel={t('lists.sharing.stop')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            sharing.unshareList();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SharingCardProps {
  sharing: ListSharingControls;
  hasCustomSeries: boolean;
}

export function SharingCard({ sharing, hasCustomSeries }: SharingCardProps) {
  const { t } = useTranslation();
  const { url, refusal } = sharing;
  const sharedTitle = t(refusal ? 'lists.sharing.pausedTitle' : 'lists.sharing.sharedTitle');
  return (
    <Card>
      <Text variant="bodyStrong">{url ? sharedTitle : t('lists.sharing.privateTitle')}</Text>
      {refusal && <Notice icon={TriangleAlert} title={t(`lists.sharing.refusals.${refusal}`)} />}
      {hasCustomSeries && <Notice icon={Eye} title={t('lists.sharing.customSeriesNotice')} />}
      {url ? (
        <SharedListActions url={url} sharing={sharing} />
      ) : (
        <>
          <Text variant="caption" color="textMuted">
            {t('lists.sharing.privateMessage')}
          </Text>
          <Button
            label={t('lists.sharing.share')}
            icon={Link}
            isLoading={sharing.isBusy}
            onPress={sharing.shareList}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  url: { flex: 1 },
}));
