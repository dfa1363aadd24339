import type { ReactElement } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS } from "@/src/theme/colors";

type Props = { size: number; iconColor: string };

export function PlayPauseButton({ size, iconColor }: Props): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const isPlaying = usePlayback((state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? "pause" : "play-arrow"}
      label={t(isPlaying ? "pause" : "play")}
      size={size}
      iconSize={size * 0.6}
      color={iconColor}
      backgroundColor={HEADER_COLORS.text}
      hitSlop={4}
      onPress={() => playback.togglePlayback()}
    />
  );
}
