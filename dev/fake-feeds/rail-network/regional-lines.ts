import type { OperatorDefinition } from './network.types';

/** Calling patterns of the Midlands, the North, Wales and Scotland. */
export const REGIONAL_OPERATORS: readonly OperatorDefinition[] = [
  {
    code: 'LM',
    name: 'West Midlands Trains',
    speedKmh: 100,
    coachCount: 4,
    lines: [
      [2, 'EUS WFJ LBZ BLY MKC WOL NMP LBK RUG COV BHI BHM'],
      [2, 'BHM SGB WVH PKG STA CRE WSF HTF RUN LPY LIV'],
      [2, 'LTV LIC FOK SUT ERD AST BHM FWY UNI SLY BRV KNN LOB RDC'],
      [1, 'BHM UNI BMV DTW WOF MVL GMV LED HFD'],
      [2, 'KID SBJ CRA SGB JEQ BSW BMO SRL HNL SAV'],
    ],
  },
  {
    code: 'NT',
    name: 'Northern',
    speedKmh: 75,
    coachCount: 3,
    lines: [
      [1, 'YRK LDS NPD BDI HFX HBD BYM ACR BBN PRE PFY BPN'],
      [2, 'LDS BUY HDY HRS WET PNL HBP HGT SBE KNA CTL HMM POP YRK'],
      [2, 'LDS SHY SAE BIY CFL KEI SON CEY SKI'],
      [2, 'MIA MAN MCO DGT SLD BON CRL PRE PFY BPN'],
      [1, 'MAN MPL NMC CLY EDL HOP BAM HSG GRN DOR SHF'],
      [1, 'MAN SPT HAZ DSL WBR CEF BUX'],
      [2, 'MCV RCD TOD HBD HFX BDI NPD LDS'],
      [1, 'LDS WKK BNY MHS SHF WRK RET GBL LCN'],
      [1, 'MBR TBY STK HPL SEA SUN HEW NCL MCE HEX HWH CAR'],
      [1, 'SHF MHS DON GOO BUH HUL BEV DRF BDT FIL SCA'],
    ],
  },
  {
    code: 'ME',
    name: 'Merseyrail',
    speedKmh: 65,
    coachCount: 4,
    lines: [
      [4, 'HNX LPY AIG BRW LVC MRF SDL BNW WLO FBY ANS SOP'],
      [4, 'LVC LVJ BKQ BKC RFY PSL HOO BAC CTR'],
    ],
  },
  {
    code: 'AW',
    name: 'Transport for Wales',
    speedKmh: 90,
    coachCount: 3,
    lines: [
      [1, 'MAN SPT WML CRE SHR LUD HFD AGV CWM NWP CDF BGN NTH SWA LLE CMN'],
      [1, 'BHI BHM WVH TFC SHR WLP NWT CWS MCN BRH AYW'],
      [1, 'MIA MAN WBQ CTR FLN PRT RHL CWB LLJ LLD'],
      [1, 'SHR GOB CRK RUA WRX CTR'],
      [2, 'BYI BRY CGN GTN CDF CDQ CYS RDR TRF PPD ACY MER'],
    ],
  },
  {
    code: 'SR',
    name: 'ScotRail',
    speedKmh: 100,
    coachCount: 4,
    lines: [
      [4, 'EDB HYM LIN PMT FKK CRO GLQ'],
      [1, 'EDB HYM INK KDY LEU DEE ARB MTS STN ABD'],
      [1, 'GLQ STG PTH DKD PIT KIN AVM INV'],
      [1, 'GLQ STG PTH DEE ARB MTS STN ABD'],
      [1, 'ABD DYC INR INS HNT KEH ELG FOR NRN INV'],
      [2, 'GLC PYG JHN KWN IRV TRN PRA PTW AYR'],
      [2, 'EDB BSU NEW SFI EKB NEG GBG SOI GAL TWB'],
    ],
  },
];
