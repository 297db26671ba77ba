import { useEffect } from 'react';
import { useLedger, useLocalization } from '../hooks/contexts';
import type { Ledger } from '../ledger/Ledger';
import { getCollationLocale, setCollationLocale } from '../ledger/nameOrder';

async function syncCollation(ledger: Ledger, languageTag: string): Promise<void> {
  try {
    if ((await ledger.read(getCollationLocale)) === languageTag) return;
    await ledger.writeMetadata(setCollationLocale, languageTag);
  } catch {
    // Names keep the previous language's order until the next launch retries.
  }
}

/** Keeps the stored order of names consistent with the interface language. */
export function useCollationSync(): void {
  const ledger = useLedger();
  const { tag } = useLocalization().locale.language;
  useEffect(() => void syncCollation(ledger, tag), [ledger, tag]);
}
