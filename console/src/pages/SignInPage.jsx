import { Logo } from '@console/components/layout/Logo';
import { SignInForm } from '@console/components/session/SignInForm';
import { useDocumentTitle } from '@console/hooks/useDocumentTitle';

export function SignInPage() {
  useDocumentTitle('Sign in');

  return (
    <main className="flex min-h-dvh flex-col items-center justify-center bg-header p-4">
      <div className="w-full max-w-sm">
        <div className="mb-8 px-2 text-white">
          <Logo size={56} />
          <h1 className="mt-4 text-3xl font-bold tracking-tight">Field Dispatch</h1>
          <p className="mt-1 text-base text-header-muted">Assign the day’s work and watch it happen.</p>
        </div>
        <div className="rounded-sheet bg-surface p-6 dark:ring-1 dark:ring-divider">
          <SignInForm />
        </div>
        <p className="mt-6 px-2 text-header-muted">Forgot your password? Another dispatcher can reset it under Team.</p>
      </div>
    </main>
  );
}
