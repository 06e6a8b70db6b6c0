export interface Airline {
  readonly iata: string;
  readonly name: string;
  readonly firstFlightNumber: number;
  /** Comma-separated entries of an IATA code and the feed's city name. */
  readonly destinations: string;
  /** The terminal at an airport that assigns them by airline. */
  readonly terminal?: string;
  readonly codesharePartners?: readonly string[];
}

function createAirline(
  firstFlight: string,
  name: string,
  destinations: string
): Airline {
  const [iata = '', firstFlightNumber] = firstFlight.split(' ');
  return {
    iata,
    name,
    firstFlightNumber: Number(firstFlightNumber),
    destinations,
  };
}

function assignTerminal(
  terminal: string,
  codesharePartners: readonly string[],
  airlines: readonly Airline[]
): Airline[] {
  return airlines.map((airline) => ({
    ...airline,
    terminal,
    codesharePartners,
  }));
}

const KLM = createAirline('KL 1000', 'KLM', 'AMS Amsterdam');
const AER_LINGUS = createAirline('EI 151', 'Aer Lingus', 'DUB Dublin,ORK Cork');
const LUFTHANSA = createAirline(
  'LH 901',
  'Lufthansa',
  'FRA Frankfurt-am-Main,MUC Munich'
);
const EMIRATES = createAirline('EK 2', 'Emirates', 'DXB Dubai');

export const HEATHROW_AIRLINES = [
  ...assignTerminal(
    '5',
    ['AA', 'IB', 'AY'],
    [
      createAirline(
        'BA 103',
        'British Airways',
        'JFK New York,EWR Newark,BOS Boston,ORD Chicago,MIA Miami,SFO San Francisco,IAD Washington,YYZ Toronto,BOM Mumbai,CPT Cape Town,HND Tokyo'
      ),
      createAirline(
        'BA 402',
        'British Airways',
        'MAD Madrid,BCN Barcelona,CDG Paris,NCE Nice,GVA Geneva,ZRH Zurich,FCO Rome,LIN Milan,MXP Milan,ATH Athens,DUB Dublin,AMS Amsterdam,BER Berlin,CPH Copenhagen,OSL Oslo,PRG Prague,VIE Vienna,LIS Lisbon'
      ),
      createAirline(
        'BA 1402',
        'British Airways',
        'EDI Edinburgh,GLA Glasgow,ABZ Aberdeen,MAN Manchester,BHD Belfast,JER St Helier'
      ),
    ]
  ),
  ...assignTerminal(
    '2',
    ['NH', 'NZ'],
    [
      LUFTHANSA,
      AER_LINGUS,
      createAirline('UA 15', 'United Airlines', 'EWR Newark,DEN Denver'),
      createAirline('AC 851', 'Air Canada', 'YVR Vancouver,YUL Montreal'),
      createAirline('SK 500', 'SAS', 'ARN Stockholm,CPH Copenhagen'),
      createAirline('SQ 305', 'Singapore Airlines', 'SIN Singapore'),
      createAirline('TK 1972', 'Turkish Airlines', 'IST Istanbul'),
    ]
  ),
  ...assignTerminal(
    '3',
    ['DL'],
    [
      createAirline(
        'VS 3',
        'Virgin Atlantic',
        'JFK New York,LAX Los Angeles,MCO Orlando,ATL Atlanta,BGI Bridgetown'
      ),
    ]
  ),
  ...assignTerminal(
    '3',
    ['QF'],
    [EMIRATES, createAirline('CX 238', 'Cathay Pacific', 'HKG Hong Kong')]
  ),
  ...assignTerminal(
    '4',
    [],
    [
      KLM,
      createAirline('AF 1081', 'Air France', 'CDG Paris'),
      createAirline('VY 8961', 'Vueling', 'ORY Paris'),
      createAirline('QR 2', 'Qatar Airways', 'DOH Doha'),
    ]
  ),
];

export const LEISURE_AIRLINES = [
  createAirline(
    'U2 2001',
    'easyJet',
    'AMS Amsterdam,CDG Paris,GVA Geneva,BCN Barcelona,BER Berlin,NCE Nice,MXP Milan,LIS Lisbon,PRG Prague,KEF Reykjavik,JER St Helier'
  ),
  createAirline(
    'FR 512',
    'Ryanair',
    'ALC Alicante,AGP Málaga,KRK Kraków,BUD Budapest,OPO Porto,CIA Rome,BGY Milan,MLA Luqa'
  ),
  createAirline(
    'LS 801',
    'Jet2',
    'TFS Tenerife,FAO Faro,PMI Palma,AYT Antalya,FNC Funchal'
  ),
  createAirline('BY 204', 'TUI Airways', 'ACE Arrecife,PFO Paphos'),
];

export const INTERNATIONAL_AIRLINES = [
  ...LEISURE_AIRLINES,
  KLM,
  AER_LINGUS,
  LUFTHANSA,
  EMIRATES,
];

export const BUSINESS_AIRLINES = [
  KLM,
  createAirline(
    'BA 8450',
    'British Airways',
    'EDI Edinburgh,GLA Glasgow,DUB Dublin,ZRH Zurich,FLR Florence,BER Berlin'
  ),
];

export const REGIONAL_AIRLINES = [
  KLM,
  createAirline('LM 21', 'Loganair', 'IOM Castletown,JER St Helier'),
  createAirline('FR 2440', 'Ryanair', 'ALC Alicante,AGP Málaga,FAO Faro'),
];

export const HIGHLAND_AIRLINES = [
  createAirline('LM 430', 'Loganair', 'GLA Glasgow,EDI Edinburgh'),
];

export const ORKNEY_AIRLINES = [
  createAirline('LM 700', 'Loganair', 'KOI Kirkwall,WRY Westray'),
];

export const SHETLAND_AIRLINES = [
  createAirline('DCT 101', 'Airtask', 'LWK Lerwick,FIE Fair Isle'),
];

export const ARGYLL_AIRLINES = [
  createAirline('HBR 301', 'Hebridean Air Services', 'OBN Oban,COL Coll'),
];

export const SCILLY_AIRLINES = [
  createAirline('IOS 201', 'Skybus', "ISC St Mary's,EXT Exeter"),
];
