import { useSearchParams } from 'react-router';

import { FieldSettings } from '@console/components/settings/FieldSettings';
import { OrganizationSettings } from '@console/components/settings/OrganizationSettings';
import { PriceListSettings } from '@console/components/settings/PriceListSettings';
import { Page, Tabs } from '@console/components/ui';

const TABS = [
  { value: 'organization', label: 'Company', Panel: OrganizationSettings },
  { value: 'fields', label: 'Job fields', Panel: FieldSettings },
  { value: 'prices', label: 'Price list', Panel: PriceListSettings },
];

export function SettingsPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const { value, Panel } = TABS.find((tab) => tab.value === searchParams.get('tab')) ?? TABS[0];

  function selectTab(tab) {
    if (tab !== value) setSearchParams({ tab }, { replace: true });
  }

  return (
    <Page title="Settings" subtitle="Changes reach each phone at its next sync.">
      <Tabs label="Settings" tabs={TABS} value={value} onValueChange={selectTab}>
        <Panel />
      </Tabs>
    </Page>
  );
}
