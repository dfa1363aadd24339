import type { ReactElement } from "react";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { useTranslation } from "@/src/hooks/useTranslation";

type Props = {
  supplicationTitle: string;
  message: string;
  onResume: () => void;
  onStartOver: () => void;
};

export function ResumePrompt({
  supplicationTitle,
  message,
  onResume,
  onStartOver,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TaskLayout
      footer={
        <>
          <Button variant="plain" label={t("startOver")} onPress={onStartOver} />
          <Button label={t("resume")} onPress={onResume} />
        </>
      }
    >
      <AppText role="heading" variant="heading" isCentered>
        {supplicationTitle}
      </AppText>
      <EmptyState icon="record-voice-over" title={t("resumeTitle")} message={message} />
    </TaskLayout>
  );
}
