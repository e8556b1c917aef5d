import { BatteryFull, BatteryLow, BatteryMedium } from 'lucide-react';

const LOW_BATTERY_PCT = 20;
const FULL_BATTERY_PCT = 70;

export function BatteryLevel({ batteryPct }) {
  if (batteryPct === null) return null;
  const isLow = batteryPct <= LOW_BATTERY_PCT;
  const Icon = isLow ? BatteryLow : batteryPct < FULL_BATTERY_PCT ? BatteryMedium : BatteryFull;

  return (
    <span className={`inline-flex shrink-0 items-center gap-0.5 ${isLow ? 'text-danger' : 'text-muted'}`}>
      <Icon size={14} />
      <span className="sr-only">battery </span>
      {batteryPct}%
    </span>
  );
}
