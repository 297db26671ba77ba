import { eq } from 'drizzle-orm';
import { settings } from '../../db/schema';
import { getCurrencyDigits } from '../../values/currency';
import type { DateFormat } from '../../values/enums';
import type { WriteContext } from '../context';
import { businessDetailsSchema, type BusinessDetailsForm } from './form';
import type { Settings } from './queries';

type Preferences = Pick<Settings, 'language' | 'numberStyle' | 'dateFormat' | 'financialYearStart'>;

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

export async function updatePreferences(
  { db }: WriteContext,
  preferences: Partial<Preferences>,
): Promise<void> {
  await db.update(settings).set(preferences);
}

export async function saveBusinessDetails(
  { db }: WriteContext,
  form: BusinessDetailsForm,
): Promise<void> {
  await db.update(settings).set(businessDetailsSchema.parse(form));
}
