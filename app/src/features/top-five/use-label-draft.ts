import { useNavigation } from '@react-navigation/native';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { TEXT_LIMITS } from '@tracker/core/limits';
import { isWithinLength, sanitizeText } from '@tracker/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useProfile } from '../../data/hooks/use-library.ts';

/** The label being typed. A valid one is also saved when the reader leaves the screen. */
export function useLabelDraft() {
  const navigation = useNavigation();
  const runAction = useLibraryAction();
  const savedLabel = useProfile().topFiveLabel;
  const [typedText, setDraft] = useState<string | null>(null);
  const draft = typedText ?? savedLabel;
  const label = sanitizeText(draft).replace(/\s+/g, ' ');
  const isValid = isWithinLength(label, TEXT_LIMITS.topFiveLabel);

  function saveLabel(): void {
    if (isValid && label !== savedLabel) void runAction(updateProfile({ topFiveLabel: label }));
  }

  const handleLeave = useEffectEvent(saveLabel);
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return { draft, setDraft, label, isValid, saveLabel };
}
