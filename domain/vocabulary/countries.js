const codes = (list) => list.match(/\S+/g);

/** ISO 3166-1 codes as football uses them: the four home nations in place of GB, and Kosovo. */
const MEMBERS = {
  UEFA: codes(`
    AD AL AM AT AZ BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB-ENG GB-NIR GB-SCT GB-WLS GE GI GR
    HR HU IE IL IS IT KZ LI LT LU LV MD ME MK MT NL NO PL PT RO RS RU SE SI SK SM TR UA XK`),
  CONMEBOL: codes('AR BO BR CL CO EC PE PY UY VE'),
  CONCACAF: codes(`
    AG AI AW BB BM BQ BS BZ CA CR CU CW DM DO GD GF GP GT GY HN HT JM KN KY LC MF MQ MS MX NI PA
    PR SR SV SX TC TT US VC VG VI`),
  CAF: codes(`
    AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG ML MR
    MU MW MZ NA NE NG RE RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG ZA ZM ZW`),
  AFC: codes(`
    AE AF AU BD BH BN BT CN GU HK ID IN IQ IR JO JP KG KH KP KR KW LA LB LK MM MN MO MP MV MY NP
    OM PH PK PS QA SA SG SY TH TJ TL TM TW UZ VN YE`),
  OFC: codes('AS CK FJ KI NC NZ PF PG SB TO TV VU WS'),
};

const UNAFFILIATED = codes(`
  AQ AX BL BV CC CX EH FK FM GG GL GS HM IM IO JE MC MH NF NR NU PM PN PW SH SJ TF TK UM VA WF YT`);

export const CONFEDERATIONS = Object.keys(MEMBERS);
export const COUNTRIES = [...Object.values(MEMBERS).flat(), ...UNAFFILIATED];

/** What `expectations.regions` may hold. */
export const REGIONS = [...CONFEDERATIONS, ...COUNTRIES];

/** The countries that a list of countries and confederations covers, each once. */
export const countriesIn = (regions) => [
  ...new Set(regions.flatMap((region) => MEMBERS[region] ?? region)),
];

const CONFEDERATION_OF = new Map(
  CONFEDERATIONS.flatMap((code) => MEMBERS[code].map((country) => [country, code])),
);

export const confederationOf = (country) => CONFEDERATION_OF.get(country);
