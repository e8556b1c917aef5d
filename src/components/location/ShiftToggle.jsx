import { Toggle } from '@/components/ui/Toggle';
import { useLocationSharing } from '@/hooks/useLocationSharing';

export function ShiftToggle() {
  const { isOnShift, isStarting, setOnShift } = useLocationSharing();
  return <Toggle label="On shift" variant="header" isOn={isOnShift || isStarting} onChange={setOnShift} />;
}
