import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";

import { convertImage } from "@/device/image-converter";

jest.mock("expo-image-manipulator");

function mockDecodedImage(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { image, context };
}

test.each([
  { width: 4032, height: 3024, expectedSizes: [{ width: 1600 }] },
  { width: 3024, height: 4032, expectedSizes: [{ height: 1600 }] },
  { width: 1600, height: 900, expectedSizes: [] },
])("$width x $height is resized by $expectedSizes", async ({ width, height, expectedSizes }) => {
  const { context } = mockDecodedImage(width, height);

  await convertImage("file:///photo.heic", "jpeg");

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test("a small image is encoded again, which drops its metadata", async () => {
  const { image } = mockDecodedImage(640, 480);

  await convertImage("file:///photo.jpg", "jpeg");

  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("the decoded image is released if saving fails", async () => {
  const { image } = mockDecodedImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(convertImage("file:///photo.jpg", "jpeg")).rejects.toThrow("ENOSPC");

  expect(image.release).toHaveBeenCalledTimes(1);
});
