import type { AppStateStatus } from "react-native";

type ChangeListener = (status: AppStateStatus) => void;

export class FakeAppState {
  currentState: AppStateStatus = "active";

  private readonly listeners = new Set<ChangeListener>();

  addEventListener = (_eventName: string, listener: ChangeListener) => {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  };

  removeAllListeners() {
    this.listeners.clear();
  }

  setState(status: AppStateStatus) {
    this.currentState = status;
    [...this.listeners].forEach((listener) => listener(status));
  }
}
