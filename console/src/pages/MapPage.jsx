import { UsersRound } from 'lucide-react';
import { useSearchParams } from 'react-router';

import { DayNavigator } from '@console/components/board/DayNavigator';
import { HistoryLayer } from '@console/components/map/HistoryLayer';
import { ScheduleMap } from '@console/components/map/ScheduleMap';
import { WorkerDay } from '@console/components/map/WorkerDay';
import { WorkerList } from '@console/components/map/WorkerList';
import { Button, EmptyState, QueryContent } from '@console/components/ui';
import { useDaySchedule } from '@console/hooks/useDaySchedule';
import { useDocumentTitle } from '@console/hooks/useDocumentTitle';
import { useSelectedDay } from '@console/hooks/useSelectedDay';
import { useLocationHistory } from '@console/hooks/useWorkerLocation';

export function MapPage() {
  useDocumentTitle('Map');
  const [searchParams] = useSearchParams();
  const { day, today } = useSelectedDay();
  const query = useDaySchedule(day);
  const selectedRow = query.data?.rows.find(({ worker }) => worker.id === searchParams.get('worker'));
  const workerId = selectedRow?.worker.id;
  const historyQuery = useLocationHistory(workerId, day);

  const getUrl = (id) =>
    `/map?${new URLSearchParams({ ...(id && { worker: id }), ...(day !== today && { date: day }) })}`;

  function renderPanel({ rows }) {
    if (selectedRow) return <WorkerDay row={selectedRow} historyQuery={historyQuery} backUrl={getUrl()} />;
    if (rows.length > 0) return <WorkerList rows={rows} getWorkerUrl={getUrl} />;
    return (
      <EmptyState icon={UsersRound} title="No field workers yet" action={<Button to="/team">Add a worker</Button>}>
        Workers appear on the map while they are on shift.
      </EmptyState>
    );
  }

  return (
    <div data-fills-viewport className="flex min-h-0 flex-1 gap-3.5 p-3.5 max-lg:flex-col">
      <h1 className="sr-only">Map</h1>
      <div className="flex shrink-0 flex-col overflow-hidden rounded-card bg-surface max-lg:max-h-80 lg:w-[23rem]">
        <div className="border-b border-divider p-2.5">
          <DayNavigator />
        </div>
        <div className="relative min-h-0 overflow-y-auto p-1.5">
          <QueryContent query={query} errorTitle="The team didn’t load">
            {renderPanel}
          </QueryContent>
        </div>
      </div>
      <ScheduleMap day={day} schedule={query.data} workerId={workerId} history={historyQuery.data}>
        {historyQuery.data?.length > 0 && <HistoryLayer key={`${workerId}:${day}`} pings={historyQuery.data} />}
      </ScheduleMap>
    </div>
  );
}
