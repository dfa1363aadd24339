import type { ReactElement } from "react";

import { SupplicationRow } from "@/src/components/text/SupplicationRow";
import { ChipLabel } from "@/src/components/ui/Chip";
import { Touchable } from "@/src/components/ui/Touchable";
import { useTabNavigation } from "@/src/hooks/useAppNavigation";
import { useServices } from "@/src/hooks/useServices";
import { useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatNumberedTitle } from "@/src/i18n/format";
import type { Supplication } from "@/src/types/catalog";
import type { ProgressStatus } from "@/src/types/models";

import { LIST_ROW_INSET } from "./SupplicationList";

type Props = { supplication: Supplication; status: ProgressStatus };

const STATUS_APPEARANCE = {
  new: { tone: "neutral", icon: undefined },
  memorized: { tone: "primary", icon: "check" },
  due: { tone: "due", icon: "history" },
} as const;

export function CatalogRow({ supplication, status }: Props): ReactElement {
  const navigation = useTabNavigation();
  const { playback } = useServices();
  const { t, language } = useTranslation();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const tint = useTints()[tone];
  const statusLabel = t(`status_${status}`);

  const openInReader = (): void => {
    playback.openInCatalog(supplication.id);
    navigation.navigate("Reader");
  };

  return (
    <Touchable
      aria-label={`${formatNumberedTitle(supplication, language)}, ${statusLabel}`}
      onPress={openInReader}
    >
      <SupplicationRow
        supplication={supplication}
        inset={LIST_ROW_INSET}
        titleAccessory={<ChipLabel isCompact label={statusLabel} icon={icon} tint={tint} />}
      />
    </Touchable>
  );
}
