import { placeFromAddress } from './placeFromAddress';

const PARTS = {
  streetNumber: '1',
  street: 'Main Rd',
  city: 'Pune',
  district: 'Pune',
  region: 'MH',
  postalCode: '411001',
  country: 'India',
};

test.each([
  '1',
  '12/4-B',
  '221b',
  'Khasra No. 12 Min',
  'Shop 4 Gr Flr',
  'Plot No. 7',
  'D.No. 4-7-210',
  'Gat No. 214',
  '1st Floor',
  '१२',
  'Ground Floor',
  'S.No.12/3A',
  'H.No: 8-2-293/82',
  'Holding No. 12/B',
  'Flat 302, B Wing',
  '#45',
  '౧౨',
  'गट नं. २१४',
  '7JCM+2X',
  'Main Rd',
  '1 Main Rd',
  'Unnamed Road',
  'India',
  null,
])('%s is no landmark', (name) =>
  expect(placeFromAddress({ ...PARTS, name })).toEqual({
    landmark: null,
    address: '1 Main Rd, Pune, MH 411001, India',
  }),
);

test.each([
  'City Hall',
  'शनिवार वाडा',
  '7 Hills Hospital',
  'Bank House',
  'Primary School No. 4',
  '東京タワー',
])('%s is a landmark', (name) => {
  expect(placeFromAddress({ ...PARTS, name })?.landmark).toBe(name);
});

test("Android's own line is used without its plus code, and an empty answer is none", () => {
  expect(placeFromAddress({ formattedAddress: 'GV94+5M2, Kasba Peth, Pune' })?.address).toBe(
    'Kasba Peth, Pune',
  );
  expect(placeFromAddress({ name: 'Arabian Sea' })).toBeNull();
});

test.each([
  { country: 'India' },
  { region: 'Rift Valley', country: 'Kenya' },
  { formattedAddress: 'Nevada, USA', region: 'Nevada', country: 'United States' },
  { formattedAddress: 'C2HX+7M Nevada, USA', street: 'C2HX+7M', region: 'Nevada', country: 'United States' },
  { name: 'Bayern', region: 'Bayern', country: 'Deutschland' },
  { formattedAddress: '7JCM+2X, महाराष्ट्र, भारत', region: 'महाराष्ट्र', country: 'भारत' },
  { street: 'Unnamed Road', region: 'Goa', country: 'India' },
])('%j is too wide to be an address', (found) => expect(placeFromAddress(found)).toBeNull());

test.each([
  [{ name: 'Sitapur', city: 'Rampur', subregion: 'Sitapur', region: 'UP' }, 'Rampur, Sitapur, UP'],
  [{ name: 'Kasba Peth', district: 'Kasba Peth', city: 'Pune', subregion: 'Pune' }, 'Kasba Peth, Pune'],
  [{ city: 'Kumasi', country: 'Ghana' }, 'Kumasi, Ghana'],
  [{ street: 'Orchard Road', city: 'Singapore', country: 'Singapore' }, 'Orchard Road, Singapore'],
  [{ formattedAddress: 'Wadgaon, Goa, India', region: 'Goa', country: 'India' }, 'Wadgaon, Goa, India'],
  [{ formattedAddress: 'Shanti Niwas, C2HX+7M, Wadgaon' }, 'Shanti Niwas, Wadgaon'],
  [{ formattedAddress: 'Shanti Niwas C2HX+7M, Wadgaon' }, 'Shanti Niwas, Wadgaon'],
  [{ formattedAddress: 'Kasba Peth, C2HX+7M Pune, 7JCM+2X' }, 'Kasba Peth, Pune'],
  [{ formattedAddress: 'C2HX+7M، العليا، الرياض' }, 'العليا، الرياض'],
  [{ formattedAddress: 'C2HX+7M - Al Quoz - Dubai' }, 'Al Quoz - Dubai'],
  [{ name: 'C2HX+7M Wadgaon', street: 'C2HX+7M', city: 'Wadgaon' }, 'Wadgaon'],
  [{ name: 'C2HX+7M Rampur, Sitapur', city: 'Rampur', subregion: 'Sitapur' }, 'Rampur, Sitapur'],
  [{ formattedAddress: 'C2HX+7M', city: 'Wadgaon', country: 'India' }, 'Wadgaon, India'],
  [{ formattedAddress: 'Wadgaon (C2HX+7M), Pune' }, 'Wadgaon, Pune'],
])('%j is the address %s, with no landmark', (found, address) =>
  expect(placeFromAddress(found)).toEqual({ landmark: null, address }),
);
