import type { Contact } from '@/domain/contact';

import { createSampleContact, type SampleLine } from './sampleRecords';

export interface Catalog {
  vendor: Contact;
  currency?: string;
  lines: SampleLine[];
}

export const RIVERSIDE_RECIPIENT = createSampleContact({
  id: 'recipient-1',
  kind: 'recipient',
  name: 'Juniper Café, Riverside',
  contactPerson: 'Receiving',
  address: '77 Water Avenue, Portland, OR 97214',
  phone: '+1 503 555 0177',
});

export const COFFEE_CATALOG: Catalog = {
  vendor: createSampleContact({
    id: 'vendor-1',
    name: 'Northbank Coffee Supply',
    contactPerson: 'Sales desk',
    address: '2200 Harbor Way, Tacoma, WA 98421',
    phone: '+1 253 555 0188',
    email: 'sales@northbank.example',
  }),
  lines: [
    ['Ethiopia Guji natural, whole bean', '12', 'kg', '24.5'],
    ['House espresso blend', '30', 'kg', '18.75'],
    ['Oat milk, barista edition', '8', 'case', '34.2'],
    ['Compostable cups, 12 oz', '2000', 'pcs', '0.115', '8'],
    ['Espresso machine cleaner', '2', 'jar', '22.5', '8'],
  ],
};

export const CATALOGS: Catalog[] = [
  COFFEE_CATALOG,
  {
    vendor: createSampleContact({ id: 'vendor-2', name: 'Millstone Bakery', email: 'hello@millstone.example' }),
    lines: [
      ['Butter croissants', '120', 'pcs', '1.65'],
      ['Sourdough loaves', '24', 'pcs', '5.6'],
      ['Oats, rolled, 10 kg', '2', 'sack', '27'],
    ],
  },
  {
    vendor: createSampleContact({ id: 'vendor-3', name: 'Officina Macchine', email: 'ordini@officina.example' }),
    currency: 'EUR',
    lines: [
      ['Grinder burrs, 83 mm', '2', 'set', '189'],
      ['Group head gaskets', '12', 'pcs', '4.25'],
    ],
  },
  {
    vendor: createSampleContact({ id: 'vendor-4', name: 'Cascade Paper Goods', email: 'orders@cascade.example' }),
    lines: [
      ['Paper filters, size 02', '10', 'box', '6.4', '8'],
      ['Napkins, unbleached', '5', 'case', '29.75', '8'],
    ],
  },
  {
    vendor: createSampleContact({ id: 'vendor-5', name: 'Fern Hill Dairy', phone: '+1 503 555 0119' }),
    lines: [
      ['Whole milk', '48', 'gal', '4.35'],
      ['Heavy cream', '12', 'qt', '5.1'],
    ],
  },
  {
    vendor: createSampleContact({ id: 'vendor-6', name: 'Valley Produce', phone: '+1 503 555 0164' }),
    lines: [
      ['Avocados', '3', 'case', '52'],
      ['Lemons', '7.5', 'kg', '3.2'],
    ],
  },
];
