export function EmptyState({ icon: Icon, title, action, children }) {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <span className="mb-3 flex size-12 items-center justify-center rounded-full bg-secondary">
        <Icon size={22} />
      </span>
      <p className="text-base font-bold">{title}</p>
      {children && <p className="mt-1 max-w-sm text-balance text-muted">{children}</p>}
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
