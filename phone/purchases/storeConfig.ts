import { Platform } from 'react-native';
import type { ProductId, StoreLinks } from '../../src/ports/purchases';

/** The product ids in App Store Connect and in the Play Console. */
export const STORE_SKUS: Record<ProductId, string> = {
  monthly: 'job_ledger_pro_monthly',
  yearly: 'job_ledger_pro_yearly',
  lifetime: 'job_ledger_pro_lifetime',
};

// Before a release, set this to the address at which docs/privacy.md is published.
const PRIVACY_URL = 'https://example.com/job-ledger/privacy';

const APP_STORE_LINKS: StoreLinks = {
  manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  privacyUrl: PRIVACY_URL,
};

const PLAY_STORE_LINKS: StoreLinks = {
  manageSubscriptionUrl: 'https://play.google.com/store/account/subscriptions',
  termsUrl: 'https://play.google.com/about/play-terms/',
  privacyUrl: PRIVACY_URL,
};

export const STORE_LINKS = Platform.OS === 'ios' ? APP_STORE_LINKS : PLAY_STORE_LINKS;
