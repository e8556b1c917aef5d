import { useSearchParams } from 'react-router';

/** Keeps a list's filters in the URL, so that they survive a reload and the back button. An unset filter is `''`. */
export function useUrlFilters(names) {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(names.map((name) => [name, searchParams.get(name) ?? '']));

  function updateFilters(changes) {
    const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => value !== '');
    setSearchParams(entries, { replace: true, preventScrollReset: true, flushSync: true });
  }

  return {
    filters,
    hasFilters: Object.values(filters).some((value) => value !== ''),
    updateFilters,
    clearFilters: () => setSearchParams({}, { replace: true, flushSync: true }),
  };
}
