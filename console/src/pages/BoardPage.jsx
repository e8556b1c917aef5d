import { Planner } from '@console/components/board/Planner';
import { ScheduleMap } from '@console/components/map/ScheduleMap';
import { useDaySchedule } from '@console/hooks/useDaySchedule';
import { useDocumentTitle } from '@console/hooks/useDocumentTitle';
import { useSelectedDay } from '@console/hooks/useSelectedDay';

export function BoardPage() {
  useDocumentTitle('Board');
  const { day } = useSelectedDay();
  const query = useDaySchedule(day);

  return (
    <>
      <h1 className="sr-only">Board</h1>
      <Planner day={day} query={query}>
        <ScheduleMap day={day} schedule={query.data} />
      </Planner>
    </>
  );
}
