import type { LocalizedText } from "@/domain/language";

export interface SupportRegion {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: LocalizedText;
  emergencyNumber: string;
  supportNumber: string;
}

function createRegion(
  code: string,
  emergencyNumber: string,
  supportNumber: string,
  name: LocalizedText,
): SupportRegion {
  return { code, emergencyNumber, supportNumber, name };
}

export const SUPPORT_REGIONS: SupportRegion[] = [
  createRegion("AR", "911", "0800 999 0091", { en: "Argentina", es: "Argentina", it: "Argentina" }),
  createRegion("AU", "000", "13 11 14", { en: "Australia", es: "Australia", it: "Australia" }),
  createRegion("CA", "911", "988", { en: "Canada", es: "Canadá", it: "Canada" }),
  createRegion("CL", "131", "*4141", { en: "Chile", es: "Chile", it: "Cile" }),
  createRegion("CO", "123", "106", { en: "Colombia", es: "Colombia", it: "Colombia" }),
  createRegion("ES", "112", "024", { en: "Spain", es: "España", it: "Spagna" }),
  createRegion("GB", "999", "116 123", { en: "United Kingdom", es: "Reino Unido", it: "Regno Unito" }),
  createRegion("IE", "112", "116 123", { en: "Ireland", es: "Irlanda", it: "Irlanda" }),
  createRegion("IT", "112", "02 2327 2327", { en: "Italy", es: "Italia", it: "Italia" }),
  createRegion("MX", "911", "800 911 2000", { en: "Mexico", es: "México", it: "Messico" }),
  createRegion("US", "911", "988", { en: "United States", es: "Estados Unidos", it: "Stati Uniti" }),
];

/** IANA zones by region code, with the older aliases that devices still report. */
const TIME_ZONE_PATTERNS: Record<string, RegExp> = {
  AR: /^America\/(Argentina\/.+|Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza)$/,
  AU: /^Australia\//,
  CA: /^America\/(Toronto|Montreal|Vancouver|Edmonton|Winnipeg|Regina|Halifax|Moncton|St_Johns|Whitehorse|Yellowknife|Iqaluit)$/,
  CL: /^(America\/(Santiago|Punta_Arenas|Coyhaique)|Pacific\/Easter)$/,
  CO: /^America\/Bogota$/,
  ES: /^(Europe\/Madrid|Atlantic\/Canary|Africa\/Ceuta)$/,
  GB: /^Europe\/London$/,
  IE: /^Europe\/Dublin$/,
  IT: /^Europe\/Rome$/,
  MX: /^America\/(Mexico_City|Monterrey|Merida|Cancun|Matamoros|Chihuahua|Ciudad_Juarez|Ojinaga|Mazatlan|Bahia_Banderas|Hermosillo|Tijuana)$/,
  US: /^(America\/(New_York|Detroit|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Indianapolis|Louisville|(Indiana|Kentucky|North_Dakota)\/.+)|Pacific\/Honolulu)$/,
};

/** Returns `undefined` for a zone of an unlisted region, which then gets the general notice. */
export function findRegionCodeByTimeZone(timeZone: string): string | undefined {
  return SUPPORT_REGIONS.find(({ code }) => TIME_ZONE_PATTERNS[code]?.test(timeZone))?.code;
}
