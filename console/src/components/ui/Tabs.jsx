import { useId } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

/** Pill tabs. `tabs` is an array of `{value, label}`, and `children` is the panel of the selected tab. */
export function Tabs({ label, tabs, value, onValueChange, children }) {
  const id = useId();

  function handleKeyDown(event) {
    const index = tabs.findIndex((tab) => tab.value === value);
    const nextIndex = { ArrowRight: index + 1, ArrowLeft: index - 1, Home: 0, End: -1 }[event.key];
    if (nextIndex === undefined) return;
    event.preventDefault();
    const nextValue = tabs.at(nextIndex % tabs.length).value;
    onValueChange(nextValue);
    document.getElementById(`${id}-${nextValue}`).focus();
  }

  return (
    <div>
      <div
        role="tablist"
        aria-label={label}
        onKeyDown={handleKeyDown}
        className="mb-4 inline-flex max-w-full flex-wrap gap-1 rounded-3xl bg-surface p-1"
      >
        {tabs.map((tab) => (
          <button
            key={tab.value}
            id={`${id}-${tab.value}`}
            type="button"
            role="tab"
            aria-selected={tab.value === value}
            aria-controls={`${id}-panel`}
            tabIndex={tab.value === value ? 0 : -1}
            onClick={() => onValueChange(tab.value)}
            className={joinClasses(
              'h-8 rounded-full px-4 font-semibold transition-colors',
              tab.value === value ? 'bg-primary text-on-primary' : 'text-muted hover:bg-secondary hover:text-primary',
            )}
          >
            {tab.label}
          </button>
        ))}
      </div>
      <div id={`${id}-panel`} role="tabpanel" aria-labelledby={`${id}-${value}`} className="space-y-4">
        {children}
      </div>
    </div>
  );
}
