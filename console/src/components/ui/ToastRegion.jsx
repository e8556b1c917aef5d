import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { useSyncExternalStore } from 'react';

import { dismissToast, getToasts, subscribeToToasts } from './toasts';

export function ToastRegion() {
  const toasts = useSyncExternalStore(subscribeToToasts, getToasts);

  return (
    <section
      aria-label="Notifications"
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 bottom-6 z-50 flex flex-col items-center gap-2 print:hidden"
    >
      {toasts.map((toast) => (
        <Toast key={toast.id} {...toast} />
      ))}
    </section>
  );
}

function Toast({ id, message, isError, action }) {
  const Icon = isError ? CircleAlert : CircleCheck;

  return (
    <div className="pointer-events-auto flex max-w-xl items-center gap-3 rounded-3xl bg-primary py-1.5 pl-4 pr-1.5 text-on-primary shadow-xl [&_:focus-visible]:outline-on-primary">
      <Icon size={18} className="shrink-0" />
      <p className="min-w-0 break-words py-1 font-medium">{message}</p>
      {action && (
        <button
          type="button"
          className="h-8 shrink-0 rounded-full bg-on-primary/15 px-3 font-semibold hover:bg-on-primary/25"
          onClick={() => {
            dismissToast(id);
            action.onSelect();
          }}
        >
          {action.label}
        </button>
      )}
      <button
        type="button"
        aria-label="Dismiss"
        className="flex size-8 shrink-0 items-center justify-center rounded-full hover:bg-on-primary/15"
        onClick={() => dismissToast(id)}
      >
        <X size={16} />
      </button>
    </div>
  );
}
