import { Search } from 'lucide-react';
import { useId, useState } from 'react';
import { useNavigate } from 'react-router';

import { StatusPill } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useJobSuggestions } from '@console/hooks/useJobSuggestions';

/** A combobox that suggests jobs. Its last option, also the default, opens all results on the Jobs page. */
export function JobSearch() {
  const listId = useId();
  const navigate = useNavigate();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [activeIndex, setActiveIndex] = useState(-1);
  const searchText = text.trim();
  const suggestions = useJobSuggestions(searchText);
  const isOpen = isFocused && searchText !== '';

  const options = [
    ...(suggestions.data ?? []).map((job) => ({ to: `/jobs/${job.id}`, content: <JobSuggestion job={job} /> })),
    {
      to: `/jobs?${new URLSearchParams({ q: searchText })}`,
      content: <span className="truncate font-medium">See all results for “{searchText}”</span>,
    },
  ];

  function changeText(nextText) {
    setText(nextText);
    setActiveIndex(-1);
  }

  function selectOption({ to }) {
    changeText('');
    navigate(to);
  }

  function handleKeyDown(event) {
    const action = {
      ArrowDown: () => setActiveIndex((activeIndex + 1) % options.length),
      ArrowUp: () => setActiveIndex(activeIndex <= 0 ? options.length - 1 : activeIndex - 1),
      Enter: () => selectOption(options[activeIndex] ?? options.at(-1)),
      Escape: () => changeText(''),
    }[event.key];
    if (!isOpen || !action) return;
    event.preventDefault();
    action();
  }

  return (
    <div role="search" aria-label="All jobs" className="relative min-w-0 max-w-64 flex-1">
      <Search size={16} className="pointer-events-none absolute left-3.5 top-2.5 text-header-muted" />
      <input
        role="combobox"
        aria-label="Search jobs"
        aria-autocomplete="list"
        aria-expanded={isOpen}
        aria-controls={isOpen ? listId : undefined}
        aria-activedescendant={isOpen && options[activeIndex] ? `${listId}-${activeIndex}` : undefined}
        placeholder="Search jobs"
        autoComplete="off"
        maxLength={500}
        value={text}
        onChange={(event) => changeText(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onKeyDown={handleKeyDown}
        className="h-9 w-full rounded-full bg-header-control pl-10 pr-4 !outline-white placeholder:text-header-muted"
      />
      {isOpen && (
        // Preventing mousedown keeps the focus in the input, so the list is still there for the click.
        <div
          onMouseDown={(event) => event.preventDefault()}
          className="fixed inset-x-4 z-40 mt-2 rounded-card bg-surface p-1.5 text-primary shadow-xl ring-1 ring-divider sm:absolute sm:left-auto sm:right-0 sm:w-[26rem]"
        >
          {suggestions.data?.length === 0 && <p className="px-3 py-2 text-muted">No job matches.</p>}
          {suggestions.isError && <p className="px-3 py-2 text-danger">Search isn’t available right now.</p>}
          <ul id={listId} role="listbox" aria-label="Matching jobs">
            {options.map((option, index) => (
              <li
                key={option.to}
                id={`${listId}-${index}`}
                role="option"
                aria-selected={index === activeIndex}
                onClick={() => selectOption(option)}
                className="flex cursor-pointer items-center gap-3 rounded-xl px-3 py-2 hover:bg-secondary aria-selected:bg-secondary"
              >
                {option.content}
              </li>
            ))}
          </ul>
        </div>
      )}
    </div>
  );
}

function JobSuggestion({ job }) {
  const { formatShortDate } = useFormatters();

  return (
    <>
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{job.customerName}</p>
        <p className="truncate text-[13px] text-muted">
          {job.number} · {formatShortDate(job.scheduledStart)} · {job.address}
        </p>
      </div>
      <StatusPill status={job.status} isUnassigned={job.assigneeId === null} />
    </>
  );
}
