import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createDeviceImageCapturer } from "@/services/device/device-image-capturer";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const view = {} as View;

beforeEach(() => jest.clearAllMocks());

test("capturePng requests a PNG file and uses renderInContext", async () => {
  jest.mocked(captureRef).mockResolvedValue("/tmp/capture.png");

  await createDeviceImageCapturer().capturePng(view);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: "png",
    result: "tmpfile",
    useRenderInContext: true,
  });
});

describe.each(["/tmp/capture.png", "file:///tmp/capture.png"])("when captureRef returns %s", (location) => {
  beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue(location);
  });

  test("uri is a file URI", async () => {
    const image = await createDeviceImageCapturer().capturePng(view);

    expect(image.uri).toBe("file:///tmp/capture.png");
  });

  test("release passes the unchanged value to releaseCapture", async () => {
    const image = await createDeviceImageCapturer().capturePng(view);

    image.release();

    expect(releaseCapture).toHaveBeenCalledWith(location);
  });
});
