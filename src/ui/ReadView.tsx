import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReadResult } from '../hooks/useRead';
import { describeError } from '../i18n/errorText';
import { isRefusal } from '../values/refusal';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { SPACING, useAppTheme } from './theme';

interface ReadViewProps<Data> {
  result: ReadResult<Data>;
  /** Set it when `children` renders the whole Screen, so that the other states get one too. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a read, and `children` once it has data. */
export function ReadView<Data>({ result, screenTitle, children }: ReadViewProps<Data>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { data, error, reload } = result;

  // A screen that is closing because its record was deleted keeps its last data.
  if (data !== undefined && !(error && navigation.isFocused())) return children(data);

  const state = error ? (
    <EmptyState
      isError
      icon="alert-circle-outline"
      message={describeError(t, error, 'readFailed')}
      action={
        isRefusal(error, 'notFound') || isRefusal(error, 'proRequired')
          ? { label: t('common.close'), onPress: () => navigation.goBack() }
          : { label: t('common.retry'), onPress: reload }
      }
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.indicator}
    />
  );
  return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>;
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xl },
});
