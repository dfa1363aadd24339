import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { Fragment, type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";
import { Notice } from "@/src/components/ui/Notice";
import { SelectableRow } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { TabScreen } from "@/src/components/ui/TabScreen";
import { shuffleItems } from "@/src/domain/arrays";
import { useAppNavigation, useTabNavigation } from "@/src/hooks/useAppNavigation";
import { useLists } from "@/src/hooks/useLists";
import { useDueIds, useMemorizedIds } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";
import { joinDetails } from "@/src/i18n/format";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { QuizMode, QuizScope } from "@/src/types/models";
import type { TabParams } from "@/src/types/navigation";

import { ForecastCard } from "./ForecastCard";
import { LatestScores } from "./LatestScores";

const SCOPES = ["memorized", "due", "list"] as const;
const SCOPE_ICONS = { memorized: "check-circle", due: "history", list: "bookmarks" } as const;
const MODES = ["recall", "gaps"] as const;

function EmptyScopeActions(): ReactElement {
  const navigation = useTabNavigation();
  const { t } = useTranslation();
  const tints = useTints();
  return (
    <>
      <Notice icon="info-outline" tint={tints.due} text={t("emptyScopeHint")} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="menu-book"
          label={t("openReader")}
          onPress={() => navigation.navigate("Reader")}
        />
        <Button label={t("start")} disabled />
      </ButtonRow>
    </>
  );
}

export function QuizSetupScreen({ route }: BottomTabScreenProps<TabParams, "Quiz">): ReactElement {
  const navigation = useAppNavigation();
  const { random } = useServices().dependencies;
  const { t } = useTranslation();
  const tints = useTints();
  const [scope, setScope] = useState<QuizScope>("memorized");
  const [mode, setMode] = useState<QuizMode>("recall");
  const memorizedIds = useMemorizedIds();
  const dueIds = useDueIds();
  const lists = useLists();
  const list = lists.find(({ id }) => id === route.params?.listId) ?? lists[0];
  const idsByScope = { memorized: memorizedIds, due: dueIds, list: list?.supplicationIds ?? [] };
  const isScopeEmpty = idsByScope[scope].length === 0;

  const getSubtitle = (value: QuizScope): string => {
    const size = t("supplicationCount", { count: idsByScope[value].length });
    if (value !== "list") return size;
    return list ? joinDetails(isolateText(list.name), size) : t("noList");
  };

  const selectScope = (value: QuizScope): void => {
    setScope(value);
    if (value === "list" && list && lists.length > 1) {
      navigation.navigate("QuizListPicker", { selectedListId: list.id });
    }
  };

  const startQuiz = (): void =>
    navigation.navigate("QuizRun", {
      scope,
      listId: scope === "list" && list ? list.id : null,
      mode,
      supplicationIds: shuffleItems(idsByScope[scope], random),
    });

  return (
    <TabScreen
      title={t("tabQuiz")}
      footer={
        <View style={styles.start}>
          {isScopeEmpty ? <EmptyScopeActions /> : <Button label={t("start")} onPress={startQuiz} />}
        </View>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ForecastCard />
        <Section title={t("quizScope")}>
          <Card role="radiogroup" aria-label={t("quizScope")}>
            {SCOPES.map((value, index) => (
              <Fragment key={value}>
                {index > 0 && <Divider />}
                <SelectableRow
                  kind="radio"
                  isSelected={value === scope}
                  title={t(`scope_${value}`)}
                  subtitle={getSubtitle(value)}
                  leading={<Icon name={SCOPE_ICONS[value]} color={tints.primary.accent} />}
                  onPress={() => selectScope(value)}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
        <Section title={t("quizMode")}>
          <SegmentedControl
            label={t("quizMode")}
            values={MODES}
            selectedValue={mode}
            getLabel={(value) => t(`mode_${value}`)}
            onChange={setMode}
          />
        </Section>
        <LatestScores />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, paddingBottom: 8, gap: 12 },
  start: { ...PADDED_COLUMN, paddingTop: 8, paddingBottom: 4, gap: 8 },
});
