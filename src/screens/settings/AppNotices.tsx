import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';

/** The privacy and no-advice notices. */
export function AppNotices() {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        icon="cellphone-lock"
        title={t('onboarding.privacyTitle')}
        subtitle={t('onboarding.privacy')}
      />
      <ListRow
        icon="notebook-outline"
        title={t('common.recordKeepingOnly')}
        subtitle={t('settings.noAdvice')}
      />
    </View>
  );
}
