@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-sm text-primary antialiased print:bg-surface;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }
}

@layer components {
  .section-label {
    @apply text-xs font-semibold uppercase tracking-wide text-muted;
  }

  .text-link {
    @apply rounded-sm font-medium underline decoration-outline underline-offset-2 hover:decoration-primary;
  }
}
