import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, type IconComponent } from './Icon.tsx';
import { useColors } from './theme.ts';

const PLUS_ONE_PATH = 'M31 38h9v8h8v9h-8v8h-9v-8h-8v-9h8zM63 31h11v38H61V45h-9v-8c6 0 10-2 11-6z';

/** The brand mark: a seal that bears "+1", or `icon` if given. */
export function Seal({ size, icon }: { size: number; icon?: IconComponent }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.seal, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="7 7 86 86" style={styles.shape}>
        <Rect x={7} y={7} width={86} height={86} rx={22} fill={colors.accent} />
        <Rect
          x={14}
          y={14}
          width={72}
          height={72}
          rx={16}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.5}
        />
        {!icon && <Path d={PLUS_ONE_PATH} fill={colors.onAccent} />}
      </Svg>
      {icon && <Icon icon={icon} size={size * 0.44} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
