import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

const SOUNDS = [
  { name: "longA", latin: "ā", arabic: "ا" },
  { name: "longI", latin: "ī", arabic: "ي" },
  { name: "u", latin: "u", arabic: "أُ" },
  { name: "longU", latin: "ū", arabic: "و" },
  { name: "hamza", latin: "ʾ", arabic: "ء" },
  { name: "ayn", latin: "ʿ", arabic: "ع" },
  { name: "h", latin: "h", arabic: "ه" },
  { name: "pharyngealH", latin: "ḥ", arabic: "ح" },
  { name: "kh", latin: "kh", arabic: "خ" },
  { name: "gh", latin: "gh", arabic: "غ" },
  { name: "r", latin: "r", arabic: "ر" },
  { name: "q", latin: "q", arabic: "ق" },
  { name: "th", latin: "th", arabic: "ث" },
  { name: "dh", latin: "dh", arabic: "ذ" },
  { name: "sh", latin: "sh", arabic: "ش" },
  { name: "j", latin: "j", arabic: "ج" },
  { name: "emphaticS", latin: "ṣ", arabic: "ص" },
  { name: "emphaticD", latin: "ḍ", arabic: "ض" },
  { name: "emphaticT", latin: "ṭ", arabic: "ط" },
  { name: "emphaticDh", latin: "ẓ", arabic: "ظ" },
] as const;

/** These half rings are too small to tell apart at the size of the letters. */
const HALF_RINGS = ["ʾ", "ʿ"];
const HALF_RING_FONT_SIZE = 36;

export function TransliterationKey(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card>
      {SOUNDS.map(({ name, latin, arabic }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <View accessible style={styles.row}>
            <AppText
              variant="button"
              language="fr"
              fontSize={HALF_RINGS.includes(latin) ? HALF_RING_FONT_SIZE : undefined}
              color={colors.primary}
              isCentered
              style={styles.letters}
            >
              {latin}
            </AppText>
            <ArabicText fontSize={20} style={styles.letters}>
              {arabic}
            </ArabicText>
            <AppText fontSize={14} style={styles.description}>
              {t(`sound_${name}`)}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, flexDirection: "row", alignItems: "center", gap: 8 },
  letters: { width: 40 },
  description: { flex: 1 },
});
