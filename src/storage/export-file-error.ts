export type ExportFileErrorCode =
  | "tooLarge"
  | "unreadable"
  | "empty"
  | "truncated"
  | "notAnExport"
  | "newerVersion"
  | "invalidField"
  | "repeatedId"
  | "missingSession"
  | "inconsistentSession"
  | "multipleDrafts";

export class ExportFileError extends Error {
  /** `location` is the path of the offending record or field, such as `selections[3].step`. */
  constructor(
    readonly code: ExportFileErrorCode,
    readonly location = "",
  ) {
    super(`Export file rejected: code=${code}, location=${location}`);
  }
}
