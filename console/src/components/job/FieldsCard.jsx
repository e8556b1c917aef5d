import { useState } from 'react';

import { formatFieldValue, getFieldValue, listRecordedFields, listWorkerFields } from '@/domain/fields';
import { isActiveStatus } from '@/domain/jobStatus';
import { isBlank } from '@/domain/text';
import { EditFieldsDialog } from '@console/components/jobForm/EditFieldsDialog';
import { Button, Card, QueryContent, SkeletonRows } from '@console/components/ui';
import { useFieldDefinitions } from '@console/hooks/useFieldDefinitions';
import { useFormatters } from '@console/hooks/useFormatters';

import { DetailList } from './DetailList';

export function FieldsCard({ job }) {
  const definitions = useFieldDefinitions();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <Button variant="secondary" size="sm" onClick={() => setIsEditing(true)}>
      Edit fields
    </Button>
  );

  return (
    <Card title="Fields" actions={isActiveStatus(job.status) && definitions.data && editButton}>
      <QueryContent query={definitions} skeleton={<SkeletonRows rowCount={2} />}>
        {(data) => <FieldValues job={job} definitions={data} />}
      </QueryContent>
      {isEditing && <EditFieldsDialog job={job} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function FieldValues({ job, definitions }) {
  const { decimalSeparator, formatDay } = useFormatters();
  const recordedDefinitions = listRecordedFields(job, definitions).map(({ definition }) => definition);
  const shownDefinitions = [...new Set([...listWorkerFields(definitions), ...recordedDefinitions])];
  if (shownDefinitions.length === 0)
    return <p className="text-muted">Your company has no fields. Add them in Settings.</p>;

  function renderValue(definition) {
    const value = getFieldValue(job, definition.key);
    if (!isBlank(value)) return formatFieldValue(definition, value, { decimalSeparator, formatDate: formatDay });
    return <span className="text-muted">{definition.required ? 'Required, not filled in' : 'Not filled in'}</span>;
  }

  return <DetailList details={shownDefinitions.map((definition) => [definition.label, renderValue(definition)])} />;
}
