import { ListChecks, Plus } from 'lucide-react';
import { useState } from 'react';

import { listWorkerFields } from '@/domain/fields';
import { Button, Card, EmptyState, QueryContent } from '@console/components/ui';
import { useFieldDefinitions } from '@console/hooks/useFieldDefinitions';

import { FieldDefinitionDialog } from './FieldDefinitionDialog';
import { ActiveFieldTable, ArchivedFieldTable } from './FieldTables';
import { useFieldListActions } from './useFieldListActions';

export function FieldSettings() {
  const query = useFieldDefinitions();
  const definitions = query.data ?? [];
  const activeFields = listWorkerFields(definitions);
  const archivedFields = definitions.filter(({ isArchived }) => isArchived);
  const { setArchived, moveField } = useFieldListActions(activeFields);
  const [dialog, setDialog] = useState(null);

  const addButton = (
    <Button icon={Plus} disabled={!query.data} onClick={() => setDialog({})}>
      Add a field
    </Button>
  );

  return (
    <>
      <Card title="What workers record on a job" actions={addButton} isFlush>
        <QueryContent query={query} errorTitle="The fields couldn’t be loaded">
          {() =>
            activeFields.length > 0 ? (
              <ActiveFieldTable
                fields={activeFields}
                onMove={moveField}
                onEdit={(definition) => setDialog({ definition })}
                onArchive={(field) => setArchived(field, true)}
              />
            ) : (
              <EmptyState icon={ListChecks} title="No fields yet">
                Add a meter reading, a serial number or a safety check, and it appears on every job.
              </EmptyState>
            )
          }
        </QueryContent>
      </Card>
      {archivedFields.length > 0 && (
        <Card title="Archived" isFlush>
          <p className="px-5 text-muted">These are off the workers’ forms. Jobs keep the values already recorded.</p>
          <ArchivedFieldTable fields={archivedFields} onRestore={(field) => setArchived(field, false)} />
        </Card>
      )}
      {dialog && (
        <FieldDefinitionDialog
          definition={dialog.definition}
          usedKeys={definitions.map(({ key }) => key)}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
