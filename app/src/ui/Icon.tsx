import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme.ts';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={2.25}
      />
    </View>
  );
}
