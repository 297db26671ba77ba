import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getJobSummary, SUMMARY_FORMS, type SummaryForm } from '../../ledger/summaries/queries';
import type { ScreenProps } from '../../navigation/routes';
import { ChoiceInput } from '../../ui/fields/ChoiceField';
import { createJobSummaryText } from './documents/summaryText';
import { ShareScreen } from './ShareScreen';
import { TextPreview } from './TextPreview';
import { useShareTask } from './useShareTask';
import { useTextDocument } from './useTextDocument';

export function JobSummaryScreen({ route }: ScreenProps<'JobSummary'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const [form, setForm] = useState<SummaryForm>('client');
  const summary = useTextDocument(getJobSummary, { jobId, form }, createJobSummaryText);
  const { task, shareContent } = useShareTask();
  const formOptions = SUMMARY_FORMS.map((value) => ({ value, label: t(`summary.form.${value}`) }));

  return (
    <ShareScreen
      title={t('common.shareSummary')}
      task={task}
      onShare={() => shareContent(summary.prepareContent)}
    >
      <ChoiceInput
        label={t('sharing.content')}
        hint={t(`summary.formHint.${form}`)}
        options={formOptions}
        value={form}
        onSelect={setForm}
      />
      <TextPreview result={summary.preview} />
    </ShareScreen>
  );
}
