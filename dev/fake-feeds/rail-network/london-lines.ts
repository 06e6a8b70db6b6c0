import type { OperatorDefinition } from './network.types';

/** Calling patterns of London and the South East. */
export const LONDON_OPERATORS: readonly OperatorDefinition[] = [
  {
    code: 'GN',
    name: 'Great Northern',
    speedKmh: 115,
    coachCount: 8,
    lines: [
      [1, 'KGX CBG CMB WBC ELY LTP DOW WTG KLN'],
      [2, 'KGX FPK PBR HAT WGC KBW SVG HIT LET BDK RYS CBG'],
      [2, 'MOG OLD EXR HHY DYP FPK HGY HRN AAP PAL ENC GDH CUF HFN'],
    ],
  },
  {
    code: 'TL',
    name: 'Thameslink',
    speedKmh: 95,
    coachCount: 12,
    lines: [
      [
        2,
        'BDM FLT LUT LTN HPD SAC WHP STP ZFD CTK BFR LBG ECR GTW TBD HHE BTN',
      ],
      [
        2,
        'PBO HUN SNO BIW HIT SVG FPK STP ZFD BFR LBG ECR RDH GTW TBD CRW HRH',
      ],
    ],
  },
  {
    code: 'SN',
    name: 'Southern',
    speedKmh: 85,
    coachCount: 8,
    lines: [
      [
        2,
        'VIC CLJ ECR GTW TBD CRW HRH BAA CCH HAV FTN PMS PMH',
        'HRH BIG PUL ARU FOD BAA BOG',
      ],
      [2, 'VIC CLJ ECR GTW HHE LWS PLG EBN'],
      [2, 'VIC CLJ ECR GTW HHE BUG PRP HOV SSE WRH ANG LIT'],
      [2, 'VIC CLJ ECR SNR UWL OXT HUR LFD EGR'],
      [2, 'VIC CLJ BAL MIJ HCB CSH SUO CHE EPS AHD LHD DKG'],
      [4, 'VIC BAK CLJ WSW BAL SRH WNW GIP CYP NWD WCY'],
      [2, 'BTN LRB MCB FMR LWS PLG EBN BEX SLQ HGS'],
    ],
  },
  {
    code: 'GX',
    name: 'Gatwick Express',
    speedKmh: 95,
    coachCount: 12,
    lines: [[2, 'VIC GTW HHE BTN']],
  },
  {
    code: 'SW',
    name: 'South Western Railway',
    speedKmh: 100,
    coachCount: 10,
    lines: [
      [2, 'WAT CLJ BSK WIN SOA SOU BCU BMH POO WRM DCH WEY'],
      [2, 'WAT CLJ WOK GLD GOD HSL PTR HAV FTN PMS PMH'],
      [1, 'WAT CLJ WOK BSK ADV SAL GIL SHE YVJ AXM HON EXC EXD'],
      [2, 'WAT CLJ RMD TWI FEL SNS EGH VIR ACT BCE WKM RDG'],
      [2, 'WAT VXH CLJ PUT RMD TWI WTN FEL AFS SNS DAT WNR'],
      [2, 'WAT VXH CLJ EAD WIM RAY NEM BRS SUR THD HMC'],
      [2, 'WAT VXH CLJ EAD WIM RAY NEM NBT KNG TED HMP SUU SHP'],
      [2, 'WAT VXH CLJ EAD WIM RAY MOT MAL TOL CSN CSS'],
      [2, 'WAT VXH CLJ EAD WIM RAY WCP EPS LHD BKA EFF GLD'],
      [2, 'WAT CLJ SUR WBY WOK BKO AHV AHT FNH AON'],
      [2, 'RYP RYD RYR SAB BDN SAN LKE SHN'],
    ],
  },
  {
    code: 'SE',
    name: 'Southeastern',
    speedKmh: 95,
    coachCount: 8,
    lines: [
      [
        1,
        'VIC BMS RTR CTM GLM SIT FAV WHI HNB MAR BSR RAM',
        'FAV SEG CBE AYH DVP',
      ],
      [2, 'STP SFA EBD AFK FKW FKC DVP DEA SDW RAM'],
      [2, 'CHX WAE LBG ORP SEV TON HIB TBW WAD BAT SLQ HGS'],
      [1, 'CHX WAE LBG SEV TON PDW SPU AFK WYE CBW'],
      [4, 'CST LBG DEP GNW MZH WCB CTN WWA PLU ABW ERH SGR DFD'],
    ],
  },
  {
    code: 'LE',
    name: 'Greater Anglia',
    speedKmh: 115,
    coachCount: 10,
    lines: [
      [2, 'LST SRA CHM COL MNG IPS SMK DIS NRW'],
      [4, 'LST TOM HWN BIS SSD'],
      [2, 'LST TOM CHN BXB HWN BIS AUD WLF CBG CMB'],
      [3, 'LST SRA SNF BIC WIC RLG HOC RFD SIA SOV'],
      [1, 'IPS NMT SMK BSE NMK CBG'],
    ],
  },
  {
    code: 'CC',
    name: 'c2c',
    speedKmh: 85,
    coachCount: 8,
    lines: [[4, 'FST LHS WEH BKG UPM LAI BSO BEF LES WCF SOC TPB SRY']],
  },
  {
    code: 'CH',
    name: 'Chiltern Railways',
    speedKmh: 115,
    coachCount: 6,
    lines: [
      [2, 'MYB HWY BCS BAN LMS WRP SOL BMO'],
      [2, 'MYB GER BCF HWY PRR HDM BIT OXP OXF'],
    ],
  },
  {
    code: 'XR',
    name: 'Elizabeth line',
    speedKmh: 80,
    coachCount: 9,
    lines: [
      [4, 'ABW WWC CUS CWX ZLW LST ZFD TCR BDS PAD EAL STL HAY HXX HAF'],
      [2, 'ABW CWX ZLW LST ZFD TCR BDS PAD EAL HAY WDT SLO MAI TWY RDG'],
      [4, 'SNF BRE HRO GDP RMF IFD SRA ZLW LST ZFD TCR BDS PAD'],
    ],
  },
  {
    code: 'HX',
    name: 'Heathrow Express',
    speedKmh: 110,
    coachCount: 8,
    lines: [[4, 'PAD HXX HWV']],
  },
  {
    code: 'LO',
    name: 'London Overground',
    speedKmh: 60,
    coachCount: 5,
    lines: [
      [4, 'CLJ IMW WBP KPA SPB WIJ WHD HDH GPO CMD HHY DLK HKC HKW SRA'],
      [4, 'CLJ WWR CLP DMK PMR QRP SQE ZCW SDE ZLW SDC HOX HGG DLJ'],
      [4, 'EUS SOH KBN QPW WIJ WMB HRW HTE BSH WFH WFJ'],
    ],
  },
];
