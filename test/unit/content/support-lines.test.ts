import { SUPPORT_REGIONS } from "@/content/support-lines";

test("each region has its emergency number and support line", () => {
  const numbers = SUPPORT_REGIONS.map(({ code, emergencyNumber, supportNumber }) => [
    code,
    emergencyNumber,
    supportNumber,
  ]);
  expect(numbers).toEqual([
    ["AR", "911", "0800 999 0091"],
    ["AU", "000", "13 11 14"],
    ["CA", "911", "988"],
    ["CL", "131", "*4141"],
    ["CO", "123", "106"],
    ["ES", "112", "024"],
    ["GB", "999", "116 123"],
    ["IE", "112", "116 123"],
    ["IT", "112", "02 2327 2327"],
    ["MX", "911", "800 911 2000"],
    ["US", "911", "988"],
  ]);
});
