import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/hooks/use-library.ts';
import { RADIUS, useIsWideLayout } from '../../ui/theme.ts';
import { Avatar } from '../cosmetics/Avatar.tsx';
import { Banner } from '../cosmetics/Banner.tsx';
import { BannerAnimation } from '../cosmetics/BannerAnimation.tsx';

const FEATURED_BANNER_ID = 'lantern-festival';

/** The reader's own avatar with a Pro banner, frame and animation, between two more banners. */
export function ProArtwork() {
  const { displayName } = useProfile();
  const height = useIsWideLayout() ? 240 : 152;
  return (
    <View aria-hidden style={[styles.artwork, { height }]}>
      <View style={[styles.panel, styles.sidePanel, styles.leftPanel]}>
        <Banner id="moon-duel" />
      </View>
      <View style={[styles.panel, styles.sidePanel, styles.rightPanel]}>
        <Banner id="dungeon-gate" />
      </View>
      <View style={[styles.panel, styles.centerPanel]}>
        <Banner id={FEATURED_BANNER_ID} />
        <BannerAnimation id="embers" />
        <Avatar
          size={height * 0.75}
          bannerId={FEATURED_BANNER_ID}
          frameId="laurel"
          displayName={displayName}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
  panel: { borderRadius: RADIUS.lg, overflow: 'hidden' },
  sidePanel: { position: 'absolute', top: '14%', width: '34%', height: '76%' },
  leftPanel: { left: '1%', transform: [{ rotate: '-6deg' }] },
  rightPanel: { right: '1%', transform: [{ rotate: '6deg' }] },
  centerPanel: {
    width: '50%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.4)',
  },
});
