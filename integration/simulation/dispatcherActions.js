import { FIELD_KEYS, FILLER_DESCRIPTION } from './fixture';
import { buildDetailChanges, pickItem } from './workerActions';

async function updateJob({ company, history, jobId }, changes) {
  const { status } = await company.updateJob(jobId, changes);
  // A reassignment can change the status too. Any other change must leave the status that the model has.
  const overwrites = 'assigneeId' in changes ? { ...changes, status } : changes;
  history.recordOverwrites(
    jobId,
    Object.entries(overwrites).map(([key, value]) => [`detail/${key}`, value]),
  );
}

const ACTIONS = {
  createJob: ({ company, workers, choice, label }) =>
    company.createJob({ assigneeId: pickItem(workers, choice).id, description: label }),
  reassignJob: (context) =>
    updateJob(context, { assigneeId: context.choice === 0 ? null : pickItem(context.workers, context.choice).id }),
  setStatus: (context) =>
    updateJob(context, { status: pickItem(['assigned', 'cancelled', 'assigned', 'completed'], context.choice) }),
  updateJobDetails: (context) => updateJob(context, buildDetailChanges(context.choice, context.label)),
  addNote: ({ company, jobId, label }) => company.api.post(`/dispatch/jobs/${jobId}/notes`, { note: label }),
  async setFieldValue({ company, history, jobId, choice, label }) {
    const key = pickItem(FIELD_KEYS, choice);
    await company.api.put(`/dispatch/jobs/${jobId}/fields/${key}`, { value: label });
    history.recordOverwrites(jobId, [[`field/${key}`, label]]);
  },
};

/** Performs one action through the dispatcher API. A 409, as for an edit of a closed job, changes nothing. */
export async function performDispatcherAction(fixture, history, { action, jobIndex, choice }, label) {
  const sql = 'SELECT id FROM jobs WHERE description <> $1 ORDER BY description';
  const { id: jobId } = pickItem(await fixture.query(sql, [FILLER_DESCRIPTION]), jobIndex);
  try {
    await ACTIONS[action]({ ...fixture, history, jobId, choice, label });
  } catch (error) {
    if (error.response?.status !== 409) throw error;
  }
}
