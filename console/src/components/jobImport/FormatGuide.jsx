import { Download } from 'lucide-react';

import { Button, Card } from '@console/components/ui';
import { useOrganization } from '@console/hooks/useOrganization';
import { downloadFile } from '@console/utils/downloadFile';
import { getDay, shiftDay } from '@console/utils/zonedTime';

const GUIDE_ITEMS = [
  ['Needed', 'Customer, Address and Start. The date and the time can be two columns.'],
  ['Optional', 'Duration or End, Worker (name or username), Description, Phone, Email, Town and Postcode.'],
  ['Defaults', 'A job with no duration gets one hour. A job with no worker goes to Unassigned.'],
  ['No duplicates', 'Jobs that are already here are skipped, so a file can be imported again after you add rows.'],
];

function downloadSampleFile(timeZone) {
  const day = shiftDay(getDay(Date.now(), timeZone), 1);
  const rows = [
    'Customer,Address,Town,Postcode,Phone,Email,Description,Date,Start,Duration,Worker',
    `Example Bakery,12 Main Street,Springfield,,555 0142,owner@example.com,Service the boiler,${day},09:00,90 min,`,
    `Sam Sample,"Flat 2, 5 Park Road",Springfield,,555 0187,,Replace the kitchen tap,${day},13:30,1 h,`,
  ];
  downloadFile(new Blob([`\uFEFF${rows.join('\r\n')}\r\n`], { type: 'text/csv' }), 'sample-jobs.csv');
}

export function FormatGuide() {
  const { timeZone } = useOrganization();

  return (
    <Card title="What the file needs">
      <dl className="mb-5 space-y-3">
        {GUIDE_ITEMS.map(([term, description]) => (
          <div key={term}>
            <dt className="font-semibold">{term}</dt>
            <dd className="text-muted">{description}</dd>
          </div>
        ))}
      </dl>
      <Button variant="secondary" icon={Download} onClick={() => downloadSampleFile(timeZone)}>
        Download a sample file
      </Button>
    </Card>
  );
}
