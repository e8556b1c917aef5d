import { getNextTransition } from '@/domain/jobStatus';
import { getPhotoPath, getSignaturePath } from '@/domain/outbox/mediaPaths';
import { createId } from '@/services/createId';
import { ActionError } from '@/services/sync/actionError';

import { FIELD_KEYS, FILLER_DESCRIPTION } from './fixture';
import { buildLineItem } from '../../testing/factories';
import { createPngImage } from '../../testing/pngImage';

const IMAGE_BYTES = createPngImage();
const MAX_CHOICE = 11;

export const pickItem = (items, index) => items[index % items.length];

/** Returns the details that the phone or the dispatcher changes. `label` makes each text unique in a run. */
export function buildDetailChanges(choice, label) {
  const scheduledStart = new Date(Date.UTC(2030, 0, 1 + choice)).toISOString();
  const alternatives = [{ customerName: label }, { address: label, town: label }, { scheduledStart }, { town: null }];
  return pickItem(alternatives, choice);
}

/** Returns one of the job's drafts, an invoice for one of its quotes, or a new document, with a line named `label`. */
function buildDocument(job, choice, label) {
  const drafts = job.documents.filter(({ state }) => state === 'draft').map(({ id, kind }) => ({ id, kind }));
  const conversions = job.documents
    .filter(({ kind, state }) => kind === 'quote' && state === 'issued')
    .map((quote) => ({ id: createId(), kind: 'invoice', sourceQuoteId: quote.id }));
  const newDocument = { id: createId(), kind: choice < 6 ? 'quote' : 'invoice' };
  const document = pickItem([...drafts, ...conversions, newDocument], choice);
  return { ...document, lineItems: [buildLineItem({ description: label })] };
}

const JOB_ACTIONS = {
  changeStatus({ actions, job, choice }) {
    const statusTo = job.status === 'on_site' && choice > 3 ? 'paused' : getNextTransition(job.status)?.statusTo;
    return statusTo && actions.changeStatus(job.id, statusTo);
  },
  addNote: ({ actions, job, label }) => actions.addNote(job.id, label),
  setFieldValue: ({ actions, job, choice, label }) =>
    actions.setFieldValues(job.id, { [pickItem(FIELD_KEYS, choice)]: choice === MAX_CHOICE ? null : label }),
  updateJobDetails: ({ actions, job, choice, label }) =>
    actions.updateJobDetails(job.id, buildDetailChanges(choice, label)),

  // The highest choice fills the job up to its photo limit.
  async addPhotos({ actions, job, choice, files, worker }) {
    for (let index = 0; index < (choice === MAX_CHOICE ? MAX_CHOICE : 1); index += 1) {
      const id = createId();
      await files.writeFile(getPhotoPath(worker.id, id), IMAGE_BYTES);
      await actions.addPhoto(job.id, { id });
    }
  },
  setPhotoCaption: ({ actions, job, choice, label }) =>
    actions.setPhotoCaption(job.id, pickItem(job.photos, choice)?.id, label),
  deletePhoto: ({ actions, job, choice }) => actions.deletePhoto(job.id, pickItem(job.photos, choice)?.id),
  async addSignature({ actions, job, label, files, worker }) {
    const id = createId();
    await files.writeFile(getSignaturePath(worker.id, id), IMAGE_BYTES);
    await actions.addSignature(job.id, { id, signerName: label });
  },

  saveDraftDocument: ({ actions, job, choice, label }) =>
    actions.saveDraftDocument(job.id, buildDocument(job, choice, label)),
  deleteDraftDocument: ({ actions, job, choice }) =>
    actions.deleteDraftDocument(job.id, pickItem(job.documents, choice)?.id),
  issueDocument: ({ actions, job, choice, label }) => actions.issueDocument(job.id, buildDocument(job, choice, label)),
};

async function pickJob({ jobs }, jobIndex) {
  const rows = (await jobs.listJobIndex()).filter(({ description }) => description !== FILLER_DESCRIPTION);
  rows.sort((first, second) => first.description.localeCompare(second.description));
  return rows.length > 0 ? jobs.getJob(pickItem(rows, jobIndex).id) : null;
}

/** Performs one action as the worker would. An action that the app refuses changes nothing. */
export async function performWorkerAction({ account, adapters, worker }, { action, jobIndex, choice }, label) {
  const { actions } = account;
  if (action === 'createJob') {
    const scheduledStart = new Date().toISOString();
    await actions.createJob({
      customerName: label,
      address: label,
      description: label,
      scheduledStart,
      durationMin: 60,
    });
    return;
  }
  const job = await pickJob(account, jobIndex);
  try {
    if (job) await JOB_ACTIONS[action]({ actions, job, choice, label, worker, files: adapters.files });
  } catch (error) {
    if (!(error instanceof ActionError)) throw error;
  }
}
