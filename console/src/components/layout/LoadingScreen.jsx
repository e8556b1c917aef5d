import { Logo } from './Logo';

export function LoadingScreen() {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="flex min-h-dvh animate-pulse items-center justify-center text-muted"
    >
      <Logo size={48} />
    </div>
  );
}
