export function Logo({ size = 24 }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="5 5 22 22" className="shrink-0">
      <g fill="none" stroke="currentColor" strokeWidth="2" strokeLinecap="round">
        <circle cx="10" cy="10" r="2.6" />
        <circle cx="22" cy="22" r="2.6" />
        <path d="M13 10h7a3 3 0 0 1 0 6h-8a3 3 0 0 0 0 6h7" />
      </g>
    </svg>
  );
}
