import { saveClient } from '../../src/ledger/clients/commands';
import { toClientForm } from '../../src/ledger/clients/form';
import type { WriteContext } from '../../src/ledger/context';
import { saveEntry } from '../../src/ledger/entries/commands';
import { toEntryForm, type EntryValues } from '../../src/ledger/entries/form';
import { saveJob } from '../../src/ledger/jobs/commands';
import { toJobForm } from '../../src/ledger/jobs/form';
import { saveNote } from '../../src/ledger/notes/commands';
import { saveProject } from '../../src/ledger/projects/commands';
import { toProjectForm } from '../../src/ledger/projects/form';
import { completeOnboarding } from '../../src/ledger/settings/commands';
import { getAmountFormat } from '../../src/ledger/settings/queries';
import { addDays } from '../../src/values/day';
import type { EntryType, JobStatus } from '../../src/values/enums';
import { toMinor } from '../../src/values/money';
import { MILLI_PER_UNIT } from '../../src/values/quantity';
import { SAMPLE_CLIENTS, SAMPLE_JOBS, type SampleJob } from './sampleData';

const HOURLY_RATE = toMinor(5500);

/** Start dates by status, in days before today. */
const SCHEDULE: Record<JobStatus, number[]> = {
  paid: [340, 315, 290, 262, 236, 210, 185, 160, 138, 112, 84, 60, 33, 12, 4],
  cancelled: [50],
  completed: [104, 71, 42, 18, 2],
  open: [-12, -5, -2],
  in_progress: [9, 0],
};

interface JobPlan extends SampleJob {
  clientId: string;
  projectId?: string;
  status: JobStatus;
  daysAgo: number;
  reference: string;
}

async function addSampleJob(context: WriteContext, plan: JobPlan): Promise<void> {
  const format = await getAmountFormat(context, '.');
  const startDate = addDays(context.today, -plan.daysAgo);
  const partsCost = plan.materials.reduce(
    (total, [, quantity, unitCost]) => total + quantity * unitCost,
    0,
  );
  const partsCharge = toMinor(Math.ceil(partsCost / 400) * 500);
  const totalCharge = toMinor(plan.hours * HOURLY_RATE + partsCharge);
  const quotedAmountMinor = toMinor(Math.ceil(totalCharge / 5000) * 5000);
  const jobValues = { ...plan, startDate, dueDate: addDays(startDate, 6), quotedAmountMinor };
  const jobId = await saveJob(context, { form: toJobForm(jobValues, format), decimalMark: '.' });

  const addEntry = (type: EntryType, values: Partial<EntryValues>) =>
    saveEntry(context, {
      form: toEntryForm({ jobId, type, date: startDate, ...values }, format),
      decimalMark: '.',
    });

  if (plan.status === 'open' || plan.status === 'cancelled') return;
  if (plan.note) await saveNote(context, { form: { jobId, body: plan.note } });
  for (const [description, quantity, unitCost, category] of plan.materials) {
    await addEntry('material', {
      description,
      category,
      quantityMilli: quantity * MILLI_PER_UNIT,
      unitCostMinor: toMinor(unitCost),
    });
  }
  await addEntry('expense', {
    description: 'Diesel',
    category: 'Fuel',
    amountMinor: toMinor(1240 + ((plan.daysAgo * 137) % 1500)),
  });

  if (plan.status === 'in_progress') {
    await addEntry('payment', {
      description: 'Deposit',
      amountMinor: toMinor(quotedAmountMinor / 5),
    });
    return;
  }
  const { reference } = plan;
  await addEntry('income', {
    description: 'Labour',
    category: 'Labour',
    reference,
    quantityMilli: plan.hours * MILLI_PER_UNIT,
    unitCostMinor: HOURLY_RATE,
  });
  if (partsCharge > 0)
    await addEntry('income', {
      description: 'Parts supplied',
      category: 'Parts',
      reference,
      amountMinor: partsCharge,
    });
  if (plan.status === 'paid') {
    const date = addDays(startDate, Math.min(plan.daysAgo, 11));
    await addEntry('payment', {
      description: 'Bank transfer',
      reference,
      date,
      amountMinor: totalCharge,
    });
  }
}

/** Adds a year of a plumber's records, dated around today and within the free limits. */
export async function addSampleRecords(context: WriteContext): Promise<void> {
  await completeOnboarding(context, { currencyCode: 'EUR', dateFormat: 'system' });
  const clientIds: string[] = [];
  for (const client of SAMPLE_CLIENTS)
    clientIds.push(await saveClient(context, { form: toClientForm(client) }));
  const lettingAgentId = clientIds[2];
  const projectId = await saveProject(context, {
    form: toProjectForm({ clientId: lettingAgentId, name: 'Dock Street flats' }),
  });

  let jobIndex = 0;
  for (const [status, daysAgoValues] of Object.entries(SCHEDULE) as [JobStatus, number[]][]) {
    for (const daysAgo of daysAgoValues) {
      const clientId = clientIds[jobIndex % clientIds.length] as string;
      await addSampleJob(context, {
        ...(SAMPLE_JOBS[jobIndex % SAMPLE_JOBS.length] as SampleJob),
        clientId,
        projectId: clientId === lettingAgentId ? projectId : undefined,
        status,
        daysAgo,
        reference: `INV-${201 + jobIndex}`,
      });
      jobIndex += 1;
    }
  }
}
