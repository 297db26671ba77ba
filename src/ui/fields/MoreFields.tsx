import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

interface MoreFieldsProps {
  /** Whether one of the fields has a value, which expands them. */
  hasValue: boolean;
  children: ReactNode;
}

/** Hides rarely used fields. It never collapses again, so it cannot hide a value or an error. */
export function MoreFields({ hasValue, children }: MoreFieldsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasValue && !isExpanded) setIsExpanded(true);
  if (isExpanded) return children;
  return (
    <Button
      icon="chevron-down"
      label={t('form.moreDetails')}
      aria-expanded={false}
      onPress={() => setIsExpanded(true)}
    />
  );
}
