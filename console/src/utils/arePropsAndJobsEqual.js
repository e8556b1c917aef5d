const haveSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

/** A `memo` comparator. Each schedule has new `jobs` arrays, but a job that did not change keeps its identity. */
export function arePropsAndJobsEqual({ jobs: previousJobs, ...previousProps }, { jobs: nextJobs, ...nextProps }) {
  return haveSameItems(previousJobs, nextJobs) && haveSameItems(Object.values(previousProps), Object.values(nextProps));
}
