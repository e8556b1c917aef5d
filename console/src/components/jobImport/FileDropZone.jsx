import { FileSpreadsheet } from 'lucide-react';
import { useRef, useState } from 'react';

import { Button, EmptyState } from '@console/components/ui';
import { joinClasses } from '@console/utils/joinClasses';

export function FileDropZone({ onChoose }) {
  const inputRef = useRef(null);
  const [isDraggingOver, setIsDraggingOver] = useState(false);

  function handleDragOver(event) {
    event.preventDefault();
    setIsDraggingOver(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDraggingOver(false);
    const [file] = event.dataTransfer.files;
    if (file) onChoose(file);
  }

  function handleChange(event) {
    const [file] = event.target.files;
    if (file) onChoose(file);
    // Otherwise choosing a file of the same name again fires no event.
    event.target.value = '';
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggingOver(false)}
      onDrop={handleDrop}
      className={joinClasses(
        'flex min-h-64 flex-1 items-center justify-center rounded-card border-2 border-dashed transition-colors',
        isDraggingOver ? 'border-primary bg-secondary' : 'border-outline/60 bg-surface',
      )}
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Drop a CSV file here"
        action={<Button onClick={() => inputRef.current.click()}>Choose file</Button>}
      >
        You see a preview first. Nothing is imported until you confirm.
      </EmptyState>
      <input ref={inputRef} type="file" hidden aria-label="CSV file" accept=".csv,.tsv,.txt" onChange={handleChange} />
    </div>
  );
}
