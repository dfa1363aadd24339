import dayjs from "dayjs";
import { Fragment, type ReactElement } from "react";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Row } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { useList } from "@/src/hooks/useLists";
import { useLatestQuizSessions } from "@/src/hooks/useQuizSessions";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatDate, joinDetails } from "@/src/i18n/format";
import type { QuizSession } from "@/src/types/models";

function ScoreRow({ session }: { session: QuizSession }): ReactElement {
  const translation = useTranslation();
  const { t } = translation;
  const colors = useColors();
  const list = useList(session.list_id);
  const date = formatDate(dayjs(session.started_at), "D MMM", translation);
  return (
    <Row
      title={list?.name ?? t(`scope_${session.scope}`)}
      isTitleIsolated={list !== null}
      subtitle={joinDetails(t(`mode_${session.mode}`), date)}
      trailing={
        <AppText variant="button" color={colors.primary}>
          {t("position", { position: session.score, total: session.total })}
        </AppText>
      }
    />
  );
}

export function LatestScores(): ReactElement | null {
  const { t } = useTranslation();
  const sessions = useLatestQuizSessions();
  if (sessions.length === 0) return null;
  return (
    <Section title={t("latestScores")}>
      <Card>
        {sessions.map((session, index) => (
          <Fragment key={session.id}>
            {index > 0 && <Divider />}
            <ScoreRow session={session} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
