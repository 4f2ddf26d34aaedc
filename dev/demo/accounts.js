/** The demo organization's members. The first one creates it. `propertyNames` limits a service manager. */
const DEMO_ACCOUNTS = [
  { email: 'priya@example.com', displayName: 'Priya Mehta', role: 'pm' },
  { email: 'dana@example.com', displayName: 'Dana Ortiz', role: 'sm', propertyNames: ['Maple Court', 'Cedar Ridge'] },
  {
    email: 'marcus@example.com',
    displayName: 'Marcus Bell',
    role: 'sm',
    propertyNames: ['Harbor View', 'Juniper Flats'],
  },
  { email: 'luis@example.com', displayName: 'Luis Vega', role: 'tech', trades: ['maintenance'] },
  { email: 'tasha@example.com', displayName: 'Tasha Greene', role: 'tech', trades: ['maintenance'] },
  { email: 'paint@example.com', displayName: 'Owen Park', role: 'vendor', company: 'Coat & Co.', trades: ['paint'] },
  {
    email: 'cleaning@example.com',
    displayName: 'Rosa Ibarra',
    role: 'vendor',
    company: 'Bright Clean',
    trades: ['cleaning'],
  },
  {
    email: 'carpet@example.com',
    displayName: 'Sam Okafor',
    role: 'vendor',
    company: 'Metro Floors',
    trades: ['carpet'],
  },
  {
    email: 'flooring@example.com',
    displayName: 'Nina Kowalski',
    role: 'vendor',
    company: 'Valley Flooring',
    trades: ['carpet'],
  },
];

module.exports = { DEMO_ACCOUNTS };
