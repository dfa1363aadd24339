import type { ReactElement } from "react";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useTranslation } from "@/src/hooks/useTranslation";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";
import { Sheet, SheetContent } from "./Sheet";

type Props = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <Sheet
      label={title}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("cancel")} onPress={() => navigation.goBack()} />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <SheetContent>
        <EmptyState isCompact tone="danger" icon={icon} title={title} message={message} />
      </SheetContent>
    </Sheet>
  );
}
