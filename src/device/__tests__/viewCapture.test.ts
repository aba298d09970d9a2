import { PixelRatio, Platform, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { createViewCapture } from "../viewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const view = new View({});
const size = { widthPx: 1080, heightPx: 1350 };

it("passes the size in points on iOS and in pixels on Android", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue("file:///cache/capture.png");

  await createViewCapture().capturePng(view, size);

  const expectedSize = Platform.OS === "ios" ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(captureRef).toHaveBeenLastCalledWith({ current: view }, { format: "png", ...expectedSize });
});

it.each([
  ["/private/var/tmp/ReactNative/1.png", "file:///private/var/tmp/ReactNative/1.png"],
  ["file:///data/user/0/cache/1.png", "file:///data/user/0/cache/1.png"],
  ["data:image/png;base64,iVBORw0KGgo=", "data:image/png;base64,iVBORw0KGgo="],
])("returns %s as %s", async (location, expectedUri) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await createViewCapture().capturePng(view, size)).toBe(expectedUri);
});
