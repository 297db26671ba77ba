import { eq } from 'drizzle-orm';
import { settings } from '../../db/schema';
import { getCurrencyDigits } from '../../values/currency';
import type { DateFormat } from '../../values/enums';
import type { WriteContext } from '../context';

/** Does nothing once onboarded: a later currency change must rescale the stored amounts. */
export async function completeOnboarding(
  { db }: WriteContext,
  { currencyCode, dateFormat }: { currencyCode: string; dateFormat: DateFormat },
): Promise<void> {
  await db
    .update(settings)
    .set({
      currencyCode,
      dateFormat,
      minorDigits: getCurrencyDigits(currencyCode),
      onboarded: true,
    })
    .where(eq(settings.onboarded, false));
}
