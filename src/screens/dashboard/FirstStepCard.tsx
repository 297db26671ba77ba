import { useTranslation } from 'react-i18next';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function FirstStepCard({ hasClients }: { hasClients: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openNewJob } = useCreateActions();
  const openNewClient = () => navigation.navigate('ClientEditor', {});
  return (
    <Card>
      <Text>{hasClients ? t('dashboard.firstJobHint') : t('dashboard.firstClientHint')}</Text>
      <Button
        mode="filled"
        icon="plus"
        label={hasClients ? t('dashboard.addFirstJob') : t('dashboard.addFirstClient')}
        onPress={hasClients ? openNewJob : openNewClient}
      />
    </Card>
  );
}
