import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { Sheet, SheetContent, SheetTitle } from "@/src/components/ui/Sheet";
import { TextField } from "@/src/components/ui/TextField";
import { MAX_LIST_NAME_LENGTH, parseListName } from "@/src/domain/listName";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useColors, useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

type Props = {
  title: string;
  submitLabel: string;
  initialName: string;
  /** Receives a valid name. To close the sheet it must use `pop` or `popTo`, not `goBack`. */
  onSubmit: (name: string) => void;
};

export function ListNameForm({ title, submitLabel, initialName, onSubmit }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const colors = useColors();
  const tints = useTints();
  const [input, setInput] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const parsedName = parseListName(input);
  const error =
    "error" in parsedName && (hasSubmitted || parsedName.error === "tooLong")
      ? parsedName.error
      : null;

  // GO_BACK comes from the backdrop, a drag or Android back, which can all be accidental.
  usePreventRemove(input.trim() !== initialName, ({ data: { action } }) => {
    if (action.type === "GO_BACK" && !isConfirmingDiscard) setIsConfirmingDiscard(true);
    else navigation.dispatch(action);
  });

  const submitName = (): void => {
    setHasSubmitted(true);
    if ("name" in parsedName) onSubmit(parsedName.name);
  };

  return (
    <Sheet
      label={title}
      footer={
        <ButtonRow>
          <Button
            variant={isConfirmingDiscard ? "danger" : "secondary"}
            label={t(isConfirmingDiscard ? "discard" : "cancel")}
            onPress={() => navigation.pop()}
          />
          <Button label={submitLabel} onPress={submitName} />
        </ButtonRow>
      }
    >
      <SheetTitle>{title}</SheetTitle>
      <SheetContent>
        <View style={styles.field}>
          <AppText aria-hidden variant="caption" color={colors.textMuted}>
            {t("listName")}
          </AppText>
          <TextField
            autoFocus
            aria-label={t("listName")}
            placeholder={t("listNamePlaceholder")}
            value={input}
            hasError={error !== null}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={(text) => {
              setInput(text);
              setIsConfirmingDiscard(false);
            }}
            onSubmitEditing={submitName}
          />
          {error && (
            <Notice
              icon="error-outline"
              tint={tints.danger}
              text={t(`listNameError_${error}`, { max: MAX_LIST_NAME_LENGTH })}
            />
          )}
          {isConfirmingDiscard && (
            <Notice icon="help-outline" tint={tints.due} text={t("discardNameQuestion")} />
          )}
        </View>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
