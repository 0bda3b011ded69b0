import type { Services } from "@/services/services";

import { createSampleEntries } from "../samples/create-sample-entries";

import { createBrowserFilePicker } from "./browser-file-picker";
import { createBrowserFileSharer } from "./browser-file-sharer";
import { createBrowserImageCapturer } from "./browser-image-capturer";
import { createBrowserLinkOpener } from "./browser-link-opener";
import { createBrowserNotifier } from "./browser-notifier";
import { createBrowserStorage } from "./browser-storage";
import { injectFault } from "./inject-fault";
import { createMemoryStorage } from "./memory-storage";

/**
 * Returns the stand-ins of the browser preview. `query` supports:
 * - `sample=<name>`, with an optional `language=<code>`: in-memory sample data instead of `localStorage`
 * - `permission=denied`: the notification permission is denied
 * - `fault=<name>`, repeatable: a service fails or never responds, as listed in inject-fault.ts
 */
export function createBrowserServices(query: URLSearchParams): Services {
  const sampleName = query.get("sample");
  const services: Services = {
    storage:
      sampleName === null
        ? createBrowserStorage()
        : createMemoryStorage(createSampleEntries(sampleName, query.get("language"))),
    notifier: createBrowserNotifier(query.get("permission") === "denied" ? "denied" : "granted"),
    fileSharer: createBrowserFileSharer(),
    filePicker: createBrowserFilePicker(),
    imageCapturer: createBrowserImageCapturer(),
    linkOpener: createBrowserLinkOpener(),
  };
  return query.getAll("fault").reduce(injectFault, services);
}
