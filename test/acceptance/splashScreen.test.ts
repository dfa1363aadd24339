import { screen } from "@testing-library/react-native";
import { hide } from "expo-splash-screen";

import { createDevice } from "@/test/device";
import { launchApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

test("hides the splash screen only once the stored page has rendered", async () => {
  const device = await createDevice({ settings: { last_page: 12 } });
  const headingsAtHide = [];
  hide.mockImplementationOnce(() =>
    headingsAtHide.push(screen.getByRole("heading").props.children),
  );

  await launchApp(device);

  expect(headingsAtHide).toEqual([getTitle(12)]);
});

test("hides the splash screen when the database cannot be opened", async () => {
  const device = await createDevice();
  device.openDatabase.mockImplementation(() => {
    throw new Error("unable to open database file");
  });

  await launchApp(device);

  expect(hide).toHaveBeenCalledTimes(1);
});
