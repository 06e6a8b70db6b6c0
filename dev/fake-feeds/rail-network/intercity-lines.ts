import type { OperatorDefinition } from './network.types';

/** Long-distance calling patterns. The first line leaves on the hour. */
export const INTERCITY_OPERATORS: readonly OperatorDefinition[] = [
  {
    code: 'GR',
    name: 'London North Eastern Railway',
    speedKmh: 165,
    coachCount: 9,
    lines: [
      [2, 'KGX PBO YRK DAR NCL BWK EDB'],
      [2, 'KGX SVG PBO GRA DON WKF LDS'],
      [1, 'KGX SVG GRA NNG RET DON YRK NTR DAR DHM NCL'],
      [1, 'KGX SVG PBO GRA NNG LCN'],
    ],
  },
  {
    code: 'HT',
    name: 'Hull Trains',
    speedKmh: 140,
    coachCount: 5,
    lines: [[1, 'KGX GRA RET DON SBY HOW BUH HUL']],
  },
  {
    code: 'VT',
    name: 'Avanti West Coast',
    speedKmh: 150,
    coachCount: 11,
    lines: [
      [2, 'EUS MKC SOT MAC SPT MAN'],
      [2, 'EUS WFJ RUG COV BHI BHM'],
      [1, 'EUS WBQ WGN PRE LAN OXN PNR CAR GLC'],
      [1, 'EUS MKC STA CRE RUN LIV'],
      [1, 'EUS CRE CTR RHL CWB LLJ BNG HHD'],
    ],
  },
  {
    code: 'EM',
    name: 'East Midlands Railway',
    speedKmh: 135,
    coachCount: 7,
    lines: [
      [2, 'STP LEI DBY CHD SHF'],
      [2, 'STP KET MHR LEI LBO EMD NOT'],
      [2, 'STP LTN LUT BDM WEL KET COR'],
      [1, 'NRW TTF ELY PBO GRA NOT CHD SHF SPT MAN MCO WAC LPY LIV'],
    ],
  },
  {
    code: 'GW',
    name: 'Great Western Railway',
    speedKmh: 135,
    coachCount: 9,
    lines: [
      [2, 'PAD RDG DID SWI CPM BTH BRI'],
      [1, 'PAD RDG SWI BPW NWP CDF BGN PTA NTH SWA'],
      [1, 'PAD RDG TAU TVP EXD NTA TOT PLY LSK BOD PAR SAU TRU RED SER PNZ'],
      [1, 'PAD SLO RDG OXF HND CBY KGM MIM EVE WOS WOF GMV'],
      [1, 'PAD RDG DID SWI KEM STD SHU GCR CNM'],
      [1, 'CDF NWP BRI BTH BOA TRO WSB WMN SAL ROM SOU FRM FTN PMS PMH'],
      [1, 'RDG WKM BAW NCM GLD DPD REI RDH GTW'],
    ],
  },
  {
    code: 'XC',
    name: 'CrossCountry',
    speedKmh: 120,
    coachCount: 5,
    lines: [
      [
        1,
        'PLY TOT NTA EXD TAU BRI BPW CNM BHM DBY SHF WKF LDS YRK DAR NCL EDB',
      ],
      [1, 'MAN SPT SOT STA WVH BHM BHI COV LMS BAN OXF RDG BSK WIN SOU BMH'],
      [1, 'CDF NWP GCR CNM UNI BHM TAM BUT DBY NOT'],
      [1, 'BHM NUN LEI MMO OKM SMD PBO MCH ELY CBG AUD SSD'],
    ],
  },
  {
    code: 'TP',
    name: 'TransPennine Express',
    speedKmh: 105,
    coachCount: 5,
    lines: [
      [1, 'LIV NLW MCV HUD DEW LDS YRK NTR DAR DHM NCL'],
      [1, 'MIA MAN MCO BON PRE LAN OXN CAR LOC HYM EDB'],
      [1, 'MAN SYB HUD LDS YRK MLT SEM SCA'],
      [1, 'LIV LPY WAC MAN SPT SHF MHS DON SCU GMB CLE'],
    ],
  },
];
