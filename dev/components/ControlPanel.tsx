import dayjs from "dayjs";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import type { PreviewApi } from "../previewApi";
import { controlsStore, outputsStore } from "../previewState";
import { OptionGroup } from "./OptionGroup";

const NETWORK_LABELS = {
  online: "Online",
  offline: "Offline",
  timeout: "Timeout",
  httpError: "HTTP error",
};
const PERMISSION_LABELS = { undetermined: "Not asked", granted: "Granted", denied: "Denied" };

type Props = { getPreviewApi: () => PreviewApi | undefined };

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ControlPanel({ getPreviewApi }: Props): ReactElement {
  const { dayOffset, network, notificationPermission } = useStore(controlsStore);
  const { reminder, sharedText, systemSettingsOpenCount } = useStore(outputsStore);
  const { update } = controlsStore;
  return (
    <div className="controls">
      <header>
        <h1>Jawami preview</h1>
        <p>Drag or use the arrow keys to turn pages.</p>
      </header>
      <Section title="Date">
        <p>
          {dayjs().add(dayOffset, "day").format("dddd D MMMM YYYY")} (day offset: {dayOffset})
        </p>
        <div className="button-row">
          <button onClick={() => update({ dayOffset: dayOffset + 1 })}>+1 day</button>
          <button onClick={() => update({ dayOffset: dayOffset + 7 })}>+7 days</button>
          <button onClick={() => update({ dayOffset: dayOffset - 1 })}>−1 day</button>
          <button onClick={() => update({ dayOffset: 0 })}>Today</button>
        </div>
      </Section>
      <Section title="Network for audio explanations">
        <OptionGroup
          labels={NETWORK_LABELS}
          value={network}
          onChange={(value) => update({ network: value })}
        />
      </Section>
      <Section title="Notifications">
        <OptionGroup
          labels={PERMISSION_LABELS}
          value={notificationPermission}
          onChange={(value) => update({ notificationPermission: value })}
        />
        {systemSettingsOpenCount > 0 && <p>The app has opened the system settings.</p>}
        {reminder ? (
          <>
            <p>
              Every day at {dayjs().hour(reminder.hour).minute(reminder.minute).format("HH:mm")}
            </p>
            <p className="device-output">{`${reminder.title}\n${reminder.body}`}</p>
            <button onClick={() => getPreviewApi()?.tapReminder()}>Tap the reminder</button>
          </>
        ) : (
          <p>No reminder is scheduled.</p>
        )}
      </Section>
      <Section title="Shared text">
        {sharedText ? <p className="device-output">{sharedText}</p> : <p>Nothing shared yet.</p>}
      </Section>
      <Section title="Data">
        <div className="button-row">
          <button onClick={() => getPreviewApi()?.loadSampleProgress()}>
            Load sample progress
          </button>
          <button onClick={() => getPreviewApi()?.clearData()}>Clear data</button>
        </div>
      </Section>
    </div>
  );
}
