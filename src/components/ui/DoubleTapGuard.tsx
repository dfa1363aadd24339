import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const DOUBLE_TAP_MS = 300;

type Props = ViewProps & { stepKey: string | number };

/**
 * Ignores touches for a moment after it mounts or `stepKey` changes. Otherwise the second tap of a
 * double tap would press the control that replaced the tapped one.
 */
export function DoubleTapGuard({ stepKey, style, ...viewProps }: Props): ReactElement {
  const [enabledKey, setEnabledKey] = useState<Props["stepKey"] | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(stepKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  // Without `collapsable`, each change would move the native controls and drop their focus.
  return (
    <View
      collapsable={false}
      style={[style, enabledKey !== stepKey && styles.blocked]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: "none" },
});
