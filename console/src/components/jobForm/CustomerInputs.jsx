import { useId } from 'react';

import { TextInput } from '@console/components/ui';

export function CustomerInputs({ form, townLookup }) {
  const townListId = useId();
  // The browser would offer the dispatcher's own address.
  const getProps = (key) => ({ autoComplete: 'off', ...form.getControlProps(key) });

  return (
    <div className="grid gap-4 sm:grid-cols-6">
      <TextInput label="Customer" required className="sm:col-span-2" {...getProps('customerName')} />
      <TextInput label="Phone" type="tel" className="sm:col-span-2" {...getProps('contactPhone')} />
      <TextInput label="Email" type="email" className="sm:col-span-2" {...getProps('contactEmail')} />
      <TextInput label="Street address" required className="sm:col-span-2" {...getProps('address')} />
      <TextInput label="Postcode" className="sm:col-span-2" {...getProps('postcode')} {...townLookup.postcodeProps} />
      <TextInput
        label="Town"
        list={townListId}
        className="sm:col-span-2"
        {...getProps('town')}
        {...townLookup.townProps}
      />
      <datalist id={townListId}>
        {townLookup.townNames.map((townName) => (
          <option key={townName} value={townName} />
        ))}
      </datalist>
      <TextInput label="Description" rows={3} className="sm:col-span-6" {...getProps('description')} />
    </div>
  );
}
