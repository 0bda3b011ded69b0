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
