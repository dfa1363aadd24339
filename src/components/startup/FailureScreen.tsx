import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useTranslation } from "@/src/hooks/useTranslation";
import { PADDED_COLUMN } from "@/src/theme/layout";

type Props = { failure: "databaseFailed" | "newerDatabase" | "renderFailed"; onRetry: () => void };

export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t(`${failure}Title`);
  useAnnouncement(title);
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <EmptyState tone="danger" icon="error-outline" title={title} message={t(`${failure}Message`)}>
        {failure !== "newerDatabase" && (
          <Button icon="refresh" label={t("retry")} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, flexGrow: 1 },
});
