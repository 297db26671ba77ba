import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../hooks/useEditor';
import { useRead } from '../../hooks/useRead';
import type { JobForm } from '../../ledger/jobs/form';
import type { ProjectFilter } from '../../ledger/projects/queries';
import { findRecordName } from '../../ledger/recordNames';
import { AmountField } from '../../ui/fields/AmountField';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DateField } from '../../ui/fields/DateField';
import { MoreFields } from '../../ui/fields/MoreFields';
import { SelectInput } from '../../ui/fields/SelectInput';
import { TextField } from '../../ui/fields/TextField';
import { useField } from '../../ui/fields/useField';
import { JOB_STATUSES } from '../../values/enums';
import { ClientField } from '../pickers/ClientField';
import { ProjectPicker } from '../pickers/ProjectPicker';

interface JobFieldsProps {
  form: Editor<JobForm>['form'];
  isNewJob: boolean;
}

function ProjectField({ form: { control }, isNewJob }: JobFieldsProps) {
  const { t } = useTranslation();
  const clientId = useWatch({ control, name: 'clientId' });
  const { value, setValue } = useField<JobForm, string>({ control, name: 'projectId' });
  const { data: projectName = null } = useRead(findRecordName, { kind: 'project', id: value });
  const [isOpen, setIsOpen] = useState(false);
  const filter: ProjectFilter = { clientId, status: isNewJob ? 'active' : undefined };
  if (clientId === '') return null;

  return (
    <>
      <SelectInput
        label={t('projects.project')}
        valueText={projectName}
        onPress={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <ProjectPicker
          canCreate
          filter={filter}
          onSelect={setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function JobFields({ form, isNewJob }: JobFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { status, description, siteAddress } = form.getValues();
  const statusOptions = JOB_STATUSES.map((value) => ({ value, label: t(`jobStatus.${value}`) }));
  const clearProject = () => form.setValue('projectId', '', { shouldDirty: true });
  return (
    <>
      <TextField control={control} name="title" label={t('jobs.title')} autoFocus />
      <ClientField
        control={control}
        name="clientId"
        label={t('clients.client')}
        onClientChange={clearProject}
      />
      <ProjectField form={form} isNewJob={isNewJob} />
      <AmountField control={control} name="quotedAmount" label={t('jobs.quotedAmount')} />
      <DateField control={control} name="startDate" label={t('jobs.startDate')} isOptional />
      <DateField control={control} name="dueDate" label={t('jobs.dueDate')} isOptional />
      <MoreFields hasValue={status !== 'open' || description !== '' || siteAddress !== ''}>
        <ChoiceField
          control={control}
          name="status"
          label={t('common.status')}
          options={statusOptions}
        />
        <TextField control={control} name="siteAddress" label={t('jobs.siteAddress')} multiline />
        <TextField control={control} name="description" label={t('common.description')} multiline />
      </MoreFields>
    </>
  );
}
