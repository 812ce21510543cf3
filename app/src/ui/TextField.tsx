import { countCharacters } from '@tracker/core/text';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles } from './create-styles.ts';
import { ErrorMessage } from './ErrorMessage.tsx';
import { MAX_FONT_SCALE, Text } from './Text.tsx';
import { FONTS, RADIUS, SPACING, useColors } from './theme.ts';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that the form can explain the problem. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  maxCharacters,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = maxCharacters === undefined ? 0 : countCharacters(props.value);
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <Text variant="caption" color={characterCount > maxCharacters ? 'danger' : 'textMuted'}>
            {characterCount} / {maxCharacters}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      <ErrorMessage message={error} variant="caption" />
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
