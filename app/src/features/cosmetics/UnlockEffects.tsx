import { findRarestTitle, type Title } from '@tracker/core/cosmetics/titles';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { CELEBRATION_DURATION_MS, UnlockCelebration } from './UnlockCelebration.tsx';
import { watchUnlocks } from './watch-unlocks.ts';

/** Mounted once at the root. Titles that unlock during a celebration join it. */
export function UnlockEffects() {
  const runtime = useRuntime();
  const [titles, setTitles] = useState<Title[]>([]);

  useEffect(
    () => watchUnlocks(runtime, (newTitles) => setTitles((current) => [...current, ...newTitles])),
    [runtime],
  );

  useEffect(() => {
    if (titles.length === 0) return;
    const timer = setTimeout(() => setTitles([]), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [titles]);

  const rarestTitle = findRarestTitle(titles);
  if (!rarestTitle) return null;
  return <UnlockCelebration key={titles.length} title={rarestTitle} titleCount={titles.length} />;
}
