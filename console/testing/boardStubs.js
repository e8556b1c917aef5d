import { createDispatchJob } from './factories';

/** Returns handlers for stubApi that serve a board from `jobs` and apply updates to them. */
export function createBoardHandlers({ workers, jobs = [], locations = [], activities = [] }) {
  function updateJob(job, changes) {
    const assigneeId = 'assigneeId' in changes ? changes.assigneeId : job.assigneeId;
    const assigneeName = workers.find(({ id }) => id === assigneeId)?.displayName ?? null;
    return createDispatchJob(Object.assign(job, changes, { assigneeName, version: job.version + 1 }));
  }

  return {
    'GET /dispatch/workers': { workers },
    'GET /dispatch/locations': { locations },
    'GET /dispatch/activity': { activities },
    'GET /dispatch/field-definitions': { fieldDefinitions: [] },
    'GET /dispatch/board': () => ({
      jobs: jobs.filter((job) => job.assigneeId !== null).map((job) => ({ ...job })),
      unassignedJobs: jobs.filter((job) => job.assigneeId === null).map((job) => ({ ...job })),
      hasMoreUnassignedJobs: false,
    }),
    ...Object.fromEntries(jobs.map((job) => [`PATCH /dispatch/jobs/${job.id}`, ({ body }) => updateJob(job, body)])),
  };
}

export const listRequestBodies = (requests, method) =>
  requests.filter(({ route }) => route.startsWith(`${method} `)).map(({ body }) => body);
