export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: {
    amber: { name: 'Board', description: 'Amber on black' },
    white: { name: 'High contrast', description: 'White on black' },
  },
  textSize: 'Text size',
  textSizes: { normal: 'Normal', large: 'Large' },
  privacy: 'Privacy',
  privacySummary: 'No account, no ads, no tracking.',
  privacyStatement: [
    'Your saved stops, routes and settings stay on this device. Rightaway’s server is asked for the boards and journeys you open, with no identifier.',
    'Your location leaves this device only to find nearby stops. It is never stored or shared.',
  ],
  dataSources: 'Data sources',
  /** Each `credit` has the wording that its provider or licence requires. */
  credits: [
    {
      subject: 'Trains',
      credit:
        'Powered by National Rail Enquiries. Published by Rail Delivery Group.',
      url: 'https://www.nationalrail.co.uk/',
    },
    {
      subject: 'Journeys',
      credit:
        'Timetables from Rail Delivery Group, under the Rail Settlement Plan data licence.',
      url: 'https://www.raildeliverygroup.com/',
    },
    {
      subject: 'Buses in Great Britain',
      credit: 'source: http://transportapi.com/',
      url: 'https://www.transportapi.com/',
    },
    {
      subject: 'London buses and the Tube',
      credit: 'Powered by TfL Open Data',
      url: 'https://tfl.gov.uk/',
    },
    {
      subject: 'Northern Ireland',
      credit: 'Transport Information supplied by Translink Opendata API',
      url: 'https://www.translink.co.uk/',
    },
    {
      subject: 'Flights',
      credit: 'Flight data: AeroDataBox',
      url: 'https://aerodatabox.com/',
    },
    {
      subject: 'Bus stops and station usage',
      credit:
        'Department for Transport (NaPTAN), Translink and the Office of Rail and Road. Contains public sector information licensed under the Open Government Licence v3.0.',
      url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
    },
    {
      subject: 'Stations',
      credit:
        'David Wheatley, Trainline EU and Trainline’s sources, under the Open Database License 1.0.',
      url: 'https://github.com/davwheat/uk-railway-stations',
    },
    {
      subject: 'Airports',
      credit: 'OurAirports, in the public domain.',
      url: 'https://ourairports.com/data/',
    },
    {
      subject: 'Map and Northern Ireland stations',
      credit:
        '© OpenStreetMap contributors, under the Open Database License 1.0.',
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      subject: 'Fonts',
      credit:
        '© 2020–2024 The Atkinson Hyperlegible Next Project Authors and © 2024 The Doto Project Authors, under the SIL Open Font License 1.1.',
      url: 'https://openfontlicense.org/',
    },
  ],
  independence: 'None of these providers endorses Rightaway.',
  version: (version: string): string => `Version ${version}`,
} as const;
