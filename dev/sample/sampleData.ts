import type { ClientValues } from '../../src/ledger/clients/form';

export const SAMPLE_CLIENTS: Partial<ClientValues>[] = [
  {
    name: 'Aoife Brennan',
    phone: '020 915 0142',
    email: 'aoife@example.com',
    address: '14 Elm Grove, Galway',
  },
  {
    name: 'Marco Rossi',
    company: 'Trattoria Rossi',
    phone: '020 915 0178',
    email: 'marco@example.com',
    address: '3 Quay Lane, Galway',
  },
  {
    name: 'Harbour Lettings',
    company: 'Harbour Lettings Ltd',
    phone: '020 915 0110',
    email: 'accounts@example.com',
    notes: 'Keys are at the front desk. Pays at the end of the month.',
  },
  { name: 'Priya Nair', phone: '020 915 0163', address: '27 Seaview Road, Salthill' },
  { name: 'Tom O’Connell', phone: '020 915 0129', address: 'Old Mill House, Oranmore' },
  { name: 'Łucja Kowalska', phone: '020 915 0191', email: 'lucja@example.com' },
  { name: 'Elena Ábalos', company: 'Little Acorns Crèche', phone: '020 915 0155' },
];

export interface SampleJob {
  title: string;
  hours: number;
  materials: [description: string, quantity: number, unitCostMinor: number, category: string][];
  note?: string;
}

export const SAMPLE_JOBS: SampleJob[] = [
  {
    title: 'Replace kitchen tap',
    hours: 2,
    materials: [
      ['Mixer tap', 1, 8900, 'Fixtures'],
      ['Flexible hose', 2, 645, 'Fittings'],
    ],
  },
  {
    title: 'Bathroom refit',
    hours: 26,
    materials: [
      ['Shower tray', 1, 21500, 'Fixtures'],
      ['Copper pipe 15 mm', 12, 780, 'Pipe'],
    ],
    note: 'Stopcock is under the stairs. Tiler comes after first fix.',
  },
  {
    title: 'Boiler service',
    hours: 1.5,
    materials: [['Service kit', 1, 2450, 'Heating']],
    note: 'Pressure was low, topped up to 1.3 bar.',
  },
  {
    title: 'Fit three radiators',
    hours: 9,
    materials: [
      ['Radiator 600 × 1000', 3, 9400, 'Heating'],
      ['Thermostatic valve', 3, 1875, 'Fittings'],
    ],
  },
  { title: 'Clear blocked drain', hours: 2.5, materials: [] },
  {
    title: 'New hot water cylinder',
    hours: 7,
    materials: [
      ['Cylinder 180 l', 1, 52000, 'Heating'],
      ['Copper pipe 22 mm', 4, 1290, 'Pipe'],
    ],
    note: 'Old cylinder taken away for scrap.',
  },
  { title: 'Outside tap', hours: 2, materials: [['Bib tap kit', 1, 2790, 'Fixtures']] },
  {
    title: 'Repair ceiling leak',
    hours: 4,
    materials: [['Compression coupling', 4, 315, 'Fittings']],
  },
  { title: 'Install dishwasher', hours: 1.5, materials: [['Waste trap', 1, 1150, 'Fittings']] },
  { title: 'Power flush heating', hours: 6, materials: [['Inhibitor 500 ml', 2, 1699, 'Heating']] },
];
