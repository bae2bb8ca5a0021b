import type { Locator } from "@playwright/test";

import { createGroup } from "./support/chat";
import { API_URL } from "./support/environment";
import {
  attachFiles,
  createTestDocument,
  createTestPhoto,
  denyPermission,
  readSharedFile,
  type TestFile,
} from "./support/files";
import { test as baseTest, expect } from "./support/fixtures";
import type { Phone } from "./support/phone";

const MAX_FILE_BYTES = 20_971_520;
// A JPEG APP1 segment whose only EXIF tag is Orientation = 6, a quarter turn.
const ROTATION_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

const test = baseTest.extend<{ phone: Phone; colleaguePhone: Phone }>({
  phone: async ({ hospital, openPhone }, provide) =>
    provide(await openPhone(hospital.nurse, `/chat/${hospital.departmentId}`)),
  colleaguePhone: async ({ hospital, openPhone }, provide) =>
    provide(await openPhone(hospital.colleague, `/chat/${hospital.departmentId}`)),
});

async function sendFiles(phone: Phone, files: TestFile[]) {
  await attachFiles(phone, "documents", files);
  await phone.pressButton("Send");
}

function getPhotos({ page }: Phone) {
  return page.getByRole("img", { name: "Photo", exact: true });
}

function expectImageSize(image: Locator, expectedSize: [width: number, height: number]) {
  const readSize = () =>
    image.evaluate(({ naturalWidth, naturalHeight }: HTMLImageElement) => [
      naturalWidth,
      naturalHeight,
    ]);
  return expect.poll(readSize).toEqual(expectedSize);
}

test("a colleague opens a document with its name and content", async ({
  phone,
  colleaguePhone,
}) => {
  const document = createTestDocument({ name: "Nöbet listesi (Şubat).pdf" });
  await sendFiles(phone, [document]);

  const openedFile = await readSharedFile(colleaguePhone.getText(document.name));

  expect(openedFile).toEqual({ name: "Nöbet listesi (Şubat).pdf", buffer: document.buffer });
});

test("one byte more is rejected by name, and the other picked file is kept", async ({ phone }) => {
  await attachFiles(phone, "documents", [
    createTestDocument({ name: "Scan.pdf", sizeBytes: MAX_FILE_BYTES + 1 }),
    createTestDocument({ name: "Roster.pdf" }),
  ]);

  await expect(phone.page.getByRole("alert")).toHaveText(/Scan\.pdf.*larger than 20 MB/);
  await expect(phone.getButton(/^Remove /)).toHaveAccessibleName("Remove Roster.pdf");
});

test("a large photo is scaled to a long edge of 1600 px on the phone", async ({ phone }) => {
  await attachFiles(phone, "camera", [createTestPhoto({ width: 500, height: 2000 })]);

  await expectImageSize(getPhotos(phone), [400, 1600]);
});

test("a rotated photo from the document picker becomes upright and loses its metadata", async ({
  phone,
}) => {
  const jpeg = await phone.page.screenshot({
    type: "jpeg",
    clip: { x: 0, y: 0, width: 300, height: 200 },
  });
  const buffer = Buffer.concat([jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)]);

  await attachFiles(phone, "documents", [{ name: "pump.jpg", mimeType: "image/jpeg", buffer }]);

  await expectImageSize(getPhotos(phone), [200, 300]);
  const dataUri = (await getPhotos(phone).getAttribute("src"))!;
  expect(atob(dataUri.split(",")[1]!)).not.toContain("Exif");
});

test("a transparent image reaches a colleague on white", async ({ phone, colleaguePhone }) => {
  const dataUri = await phone.page.evaluate(() => document.createElement("canvas").toDataURL());
  const buffer = Buffer.from(dataUri.split(",")[1]!, "base64");

  await sendFiles(phone, [{ name: "label.png", mimeType: "image/png", buffer }]);

  const pixel = await getPhotos(colleaguePhone).evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = document.createElement("canvas").getContext("2d")!;
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});

test("a member who is removed from a group loses its open photo", async ({
  hospital,
  openPhone,
}) => {
  const groupId = await createGroup(hospital.manager, "Night team", [hospital.nurse]);
  const phone = await openPhone(hospital.nurse, `/chat/${groupId}`);
  await sendFiles(phone, [createTestPhoto()]);
  await phone.getText(/· Sent$/).waitFor();
  await getPhotos(phone).click();
  await phone.getButton("Close").waitFor();

  await hospital.manager.callApi(
    "DELETE",
    `/conversations/${groupId}/members/${hospital.nurse.id}`,
  );

  await expect(phone.getText("You are not in this chat")).toBeVisible();
});

test("a damaged photo is rejected", async ({ phone }) => {
  const buffer = Buffer.from("not an image");

  await attachFiles(phone, "library", [{ name: "pump.jpg", mimeType: "image/jpeg", buffer }]);

  await expect(phone.getText("This photo could not be read. Choose another one.")).toBeVisible();
});

test("a photo shows its progress while it uploads", async ({ phone }) => {
  await phone.page.route(`${API_URL}/files`, () => undefined);

  await sendFiles(phone, [createTestPhoto()]);

  await expect(phone.page.getByRole("progressbar", { name: "Uploading" })).toBeVisible();
});

test("a denied camera works after it is allowed in the system settings", async ({ phone }) => {
  await denyPermission(phone.page, "camera");
  await phone.pressButton("Attach");
  await phone.pressButton("Take photo");

  await phone.pressButton("Open settings");
  await phone.waitForSheetsToClose();
  await attachFiles(phone, "camera", [createTestPhoto()]);

  await expect(getPhotos(phone)).toBeVisible();
});

test("a received photo is shown after a restart without a connection", async ({
  phone,
  colleaguePhone,
}) => {
  await sendFiles(phone, [createTestPhoto()]);
  await getPhotos(colleaguePhone).click();
  await colleaguePhone.pressButton("Close");
  await colleaguePhone.goOffline();
  await colleaguePhone.getText(/^You're offline/).waitFor();

  await colleaguePhone.restartApp();

  await expectImageSize(getPhotos(colleaguePhone), [400, 300]);
});

test("the viewer steps to the next photo", async ({ phone }) => {
  await sendFiles(phone, [createTestPhoto(), createTestPhoto({ width: 200 })]);
  await phone.getText(/· Sent$/).waitFor();
  await expect(phone.getText("Sending")).toHaveCount(0);
  await getPhotos(phone).first().click();

  await phone.pressButton("Next photo");

  await expect(phone.getText("2 / 2")).toBeVisible();
  await expect(getPhotos(phone).last()).toBeInViewport({ ratio: 1 });
});

test("a double tap zooms the viewer", async ({ phone }) => {
  await sendFiles(phone, [createTestPhoto()]);
  await phone.getText(/· Sent$/).waitFor();
  await getPhotos(phone).click();
  const readWidth = async () => (await getPhotos(phone).boundingBox())?.width;
  await expect.poll(readWidth).toBe(390);

  await phone.page.mouse.dblclick(195, 422, { delay: 30 });

  await expect.poll(readWidth).toBeGreaterThan(780);
});

test("pulling the photo down closes only the viewer", async ({ phone }) => {
  await sendFiles(phone, [createTestPhoto()]);
  await phone.getText(/· Sent$/).waitFor();
  await getPhotos(phone).click();
  await phone.getButton("Share").hover();

  await phone.swipeDown({ x: 195, startY: 300, endY: 500 });

  await expect(phone.getField("Message")).toBeVisible();
});
