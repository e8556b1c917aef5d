export const ORGANIZATION = { name: 'Canyon Plumbing', country: 'US', currency: 'USD' };

export const ORGANIZATION_DETAILS = {
  defaultTaxRatePct: '9.5',
  address: '2250 Cotner Ave, Los Angeles, CA 90064',
  phone: '(310) 555-0100',
  taxId: '00-4417820',
  paymentTerms: 'Payment is due within 14 days.',
  footer: 'Thank you for choosing Canyon Plumbing. Our work is guaranteed for one year.',
};

export const FIELD_DEFINITIONS = [
  {
    key: 'fault_type',
    label: 'Fault type',
    type: 'picklist',
    options: ['Leak', 'Blockage', 'No heat', 'Low pressure', 'Installation', 'Routine service'],
    required: true,
  },
  { key: 'water_pressure', label: 'Water pressure (psi)', type: 'number' },
  { key: 'next_service', label: 'Next service', type: 'date' },
  { key: 'serial_number', label: 'Serial number', type: 'text', maxLength: 20 },
  { key: 'supply_isolated', label: 'Supply isolated', type: 'checkbox' },
];

export const PRICE_LIST = [
  { description: 'Call-out fee', unitPriceCents: 7900, taxRatePct: '0' },
  { description: 'Labor, per hour', unitPriceCents: 9500, taxRatePct: '0' },
  { description: 'Drain clearing', unitPriceCents: 14500, taxRatePct: '0' },
  { description: 'Thermocouple', unitPriceCents: 2000 },
  { description: 'Faucet cartridge', unitPriceCents: 3450 },
  { description: 'Pressure relief valve', unitPriceCents: 4800 },
  { description: 'Copper pipe ½ in, per foot', unitPriceCents: 625 },
  { description: 'Water heater, 50 gal', unitPriceCents: 118900 },
];
