const SERVER_PAGE_SIZE = 50;

const STATUS_PHRASES = {
  assigned: ['returned', 'to Assigned'],
  en_route: ['started travel to'],
  on_site: ['arrived at'],
  paused: ['paused'],
  completed: ['completed'],
  cancelled: ['cancelled'],
};

function canMerge(first, second) {
  if (first.kind !== second.kind || first.actorName !== second.actorName) return false;
  return first.kind === 'job_created' || (first.kind === 'photo_added' && first.jobId === second.jobId);
}

/** Adds a `count` to each activity, merging one person's consecutive new jobs, or photos of one job. */
export function groupActivities(activities) {
  const groups = [];
  for (const activity of activities) {
    const lastGroup = groups.at(-1);
    if (lastGroup && canMerge(lastGroup, activity)) lastGroup.count += 1;
    else groups.push({ ...activity, count: 1 });
  }
  // The oldest group of a full page may continue beyond it.
  if (activities.length >= SERVER_PAGE_SIZE) groups.at(-1).isPartial = true;
  return groups;
}

/** Returns the words before and after the customer's name, such as `['Aisha Khan arrived at', '']`. */
export function describeActivity(activity, formatMoney) {
  if (activity.kind === 'signature_added') return [`${activity.signerName} signed for`, ''];
  const [before, after = ''] = getPhrase(activity, formatMoney);
  return [`${activity.actorName} ${before}`, after];
}

function getPhrase({ kind, statusFrom, statusTo, count, isPartial, documentNumber, total, currency }, formatMoney) {
  const amount = isPartial ? `at least ${count}` : count;
  switch (kind) {
    case 'job_created':
      return [count === 1 ? 'created a job for' : `created ${amount} jobs, the last for`];
    case 'status_changed':
      return statusFrom === 'paused' && statusTo === 'on_site' ? ['resumed'] : STATUS_PHRASES[statusTo];
    case 'photo_added':
      return [count === 1 ? 'added a photo to' : `added ${amount} photos to`];
    case 'document_issued':
      return [`issued ${documentNumber} for ${formatMoney(total, currency)} to`];
    case 'change_rejected':
      return ['made a change to', 'that was not applied'];
    default:
      return ['updated'];
  }
}
