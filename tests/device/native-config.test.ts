import { execFileSync } from "node:child_process";

import { expo } from "../../app.json";
import english from "../../assets/locales/en.json";
import turkish from "../../assets/locales/tr.json";
import { describePlatform } from "../support/platform";

test.each([english, turkish])("locale %# has every iOS permission text", ({ ios }) => {
  const keys = Object.keys(expo.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(Object.keys(ios)).toEqual(keys);
});

// iOS shows a locale's text, never the one in Info.plist.
test("the English permission texts equal those in app.json", () => {
  expect(expo.ios.infoPlist).toMatchObject(english.ios);
});

describePlatform("ios", () => {
  test("autolinking adds the backup exclusion to the app", () => {
    const command = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];

    const { modules } = JSON.parse(execFileSync("npx", command, { encoding: "utf8" }));

    expect(modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ["BackupExclusionSubscriber"] }),
    );
  });
});
