import type { ColorScheme } from "@/src/theme/colors";

type ChangeListener = (preferences: { colorScheme: ColorScheme }) => void;

/** React Native's `Appearance`: the app's override, if it has set one, hides the system's scheme. */
export class FakeAppearance {
  override: ColorScheme | "unspecified" = "unspecified";

  private systemScheme: ColorScheme = "light";
  private readonly listeners = new Set<ChangeListener>();

  getColorScheme = () => (this.override === "unspecified" ? this.systemScheme : this.override);

  setColorScheme = (override: ColorScheme | "unspecified") => {
    this.override = override;
    this.emitChange();
  };

  addChangeListener = (listener: ChangeListener) => {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  };

  setSystemScheme(colorScheme: ColorScheme) {
    this.systemScheme = colorScheme;
    this.emitChange();
  }

  private emitChange() {
    this.listeners.forEach((listener) => listener({ colorScheme: this.getColorScheme() }));
  }
}
