import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './create-styles.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { MAX_FONT_SCALE } from './Text.tsx';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme.ts';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, placeholder, style, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const clearText = () => {
    props.onChangeText('');
    inputRef.current?.focus();
  };
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && <IconButton icon={X} label={t('common.clear')} onPress={clearText} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
