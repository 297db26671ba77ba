import { expect, test } from 'vitest';
import { getJob } from '../../src/ledger/jobs/queries';
import { deleteProject, saveProject } from '../../src/ledger/projects/commands';
import { toProjectForm } from '../../src/ledger/projects/form';
import { listProjects } from '../../src/ledger/projects/queries';
import { addClient, addJob, addProject, FIRST_PAGE } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';

async function createProjectWithJob() {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  const projectId = await addProject(ledger, { clientId });
  return { ledger, clientId, projectId, jobId: await addJob(ledger, { clientId, projectId }) };
}

test('moving a project takes its jobs along', async () => {
  const { ledger, projectId, jobId } = await createProjectWithJob();
  const clientId = await addClient(ledger, { name: 'New owner' });
  await ledger.write(saveProject, {
    projectId,
    form: toProjectForm({ name: 'Renovation', clientId }),
  });
  expect(await ledger.read(getJob, jobId)).toMatchObject({ clientId, projectId });
});

test('deleting a project unlinks its jobs', async () => {
  const { ledger, projectId, jobId } = await createProjectWithJob();
  await ledger.write(deleteProject, projectId);
  expect((await ledger.read(getJob, jobId)).projectId).toBeNull();
});

test('undo restores a deleted project and its job links exactly', async () => {
  const { ledger, projectId } = await createProjectWithJob();
  const recordsBefore = await dumpRecords(ledger);
  await ledger.write(deleteProject, projectId);
  await ledger.undoLastWrite();
  expect(await dumpRecords(ledger)).toEqual(recordsBefore);
});

test("a job cannot join another client's project", async () => {
  const { ledger, projectId } = await createProjectWithJob();
  await expect(addJob(ledger, { projectId })).rejects.toMatchObject({
    code: 'projectOfOtherClient',
  });
});

test('the project list filters by client and status', async () => {
  const { ledger, clientId, projectId } = await createProjectWithJob();
  await addProject(ledger, { clientId, status: 'closed' });
  await addProject(ledger, { clientId: await addClient(ledger) });
  const projects = await ledger.read(listProjects, { clientId, status: 'active', ...FIRST_PAGE });
  expect(projects).toMatchObject([{ id: projectId, jobCount: 1 }]);
});
