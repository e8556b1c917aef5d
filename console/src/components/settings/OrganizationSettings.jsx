import { useMemo } from 'react';

import { Banner, Card, Checkbox, Select, TextInput } from '@console/components/ui';
import { useOrganization } from '@console/hooks/useOrganization';

import { PageForm } from './PageForm';
import { listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from './regionalOptions';
import { useOrganizationForm } from './useOrganizationForm';

function SettingsGroup({ title, description, children }) {
  return (
    <Card>
      <div className="grid gap-x-10 gap-y-4 md:grid-cols-[18rem_1fr]">
        <div>
          <h2 className="text-base font-bold">{title}</h2>
          <p className="mt-1 text-muted">{description}</p>
        </div>
        <div className="grid content-start gap-4 sm:grid-cols-2">{children}</div>
      </div>
    </Card>
  );
}

function RegionGroup({ form }) {
  const { country, currency, timeZone } = useOrganization();
  const countryOptions = useMemo(() => listCountryOptions(country), [country]);
  const currencyOptions = useMemo(() => listCurrencyOptions(currency), [currency]);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);

  return (
    <SettingsGroup title="Region" description="Used for postcode lookup, the board’s day, and new documents.">
      <Select label="Country" options={countryOptions} {...form.getInputProps('country')} />
      <Select label="Time zone" options={timeZoneOptions} {...form.getInputProps('timeZone')} />
      <Select label="Currency" options={currencyOptions} {...form.getInputProps('currency')} />
      <TextInput label="Default tax rate (%)" inputMode="decimal" {...form.getInputProps('defaultTaxRatePct')} />
      {form.values.currency !== currency && (
        <Banner className="col-span-full">
          Prices are not converted, so check the price list afterwards. Existing documents keep their currency.
        </Banner>
      )}
    </SettingsGroup>
  );
}

export function OrganizationSettings() {
  const form = useOrganizationForm();

  return (
    <PageForm {...form.formProps} onReset={form.resetForm}>
      <SettingsGroup title="Details" description="Shown on quotes and invoices. Those already issued do not change.">
        <TextInput label="Company name" className="col-span-full" {...form.getInputProps('name')} />
        <TextInput label="Address" rows={2} className="col-span-full" {...form.getInputProps('address')} />
        <TextInput label="Phone" type="tel" {...form.getInputProps('phone')} />
        <TextInput label="Tax ID" {...form.getInputProps('taxId')} />
      </SettingsGroup>
      <RegionGroup form={form} />
      <SettingsGroup title="Documents" description="Printed below the total. Payment terms appear on invoices only.">
        <TextInput label="Payment terms" rows={3} {...form.getInputProps('paymentTerms')} />
        <TextInput label="Footer" rows={3} {...form.getInputProps('footer')} />
      </SettingsGroup>
      <SettingsGroup title="Jobs" description="The default for new jobs, including those raised in the field.">
        <Checkbox
          label="Require the customer’s signature"
          hint="A worker cannot complete the job without it. You can change this on each job."
          className="col-span-full"
          {...form.getCheckboxProps('signatureRequiredDefault')}
        />
      </SettingsGroup>
    </PageForm>
  );
}
