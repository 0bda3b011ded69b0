import type { View } from "react-native";

export interface KeyValueStorage {
  /** Resolves to `null` if `key` is absent. */
  get(key: string): Promise<string | null>;
  /** Resolves to the values in the order of `keys`. On Android one unreadable value rejects the call. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  listKeys(): Promise<readonly string[]>;
  set(key: string, value: string): Promise<void>;
  /** Not atomic: after a failure any subset of `entries` may be stored. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type NotificationPermission = "granted" | "denied";

export interface Notifier {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  setChannelName(name: string): Promise<void>;
  /** Reads the permission without prompting. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules a weekly notification and resolves to its id. `weekday` is ISO (1 = Monday), `time` is "HH:mm". */
  schedule(weekday: number, time: string, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}

/** Both share calls also resolve when the user cancels, so their result never means "sent". */
export interface FileSharer {
  shareJson(fileName: string, content: string): Promise<void>;
  /** `imageUri` is the `uri` of a `CapturedImage`. */
  sharePng(fileName: string, imageUri: string): Promise<void>;
  /** Deletes every file that sharing or picking left in the cache. */
  purgeCache(): Promise<void>;
}

export interface PickedFile {
  sizeInBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface CapturedImage {
  uri: string;
  /** Deletes the temporary file behind `uri`. */
  release(): void;
}

export interface ImageCapturer {
  capturePng(view: View): Promise<CapturedImage>;
}

export interface LinkOpener {
  /** Rejects if the device cannot dial `phoneNumber`, which may contain spaces and `*`. */
  dial(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Services {
  storage: KeyValueStorage;
  notifier: Notifier;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  imageCapturer: ImageCapturer;
  linkOpener: LinkOpener;
}
