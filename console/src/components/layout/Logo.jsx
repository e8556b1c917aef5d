import logoUrl from '@/assets/logo.png';

export function Logo({ size = 28 }) {
  return <img src={logoUrl} alt="" width={size} height={size} className="shrink-0" />;
}
