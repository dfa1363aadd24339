// React Native's preset omits the view commands that Android's ripple sends on every press.
jest.mock("react-native/Libraries/Components/View/ViewNativeComponent", () => ({
  ...jest.requireActual("@react-native/jest-preset/jest/mocks/ViewNativeComponent"),
  __esModule: true,
  Commands: { hotspotUpdate: () => {}, setPressed: () => {} },
}));
