import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { EmptyState } from "@/components/empty-state";
import { useAnnouncement } from "@/components/hooks/accessibility";
import { InfoRow } from "@/components/info-row";
import { LoadingIndicator } from "@/components/loading-indicator";
import { Meter } from "@/components/meter";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { formatCount } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";
import { isRestorePlanEmpty, type RestorePlan } from "@/store/restore-actions";

import type { RestoreState } from "./use-restore";

export function RestoreStatus({ state }: { state: RestoreState }): ReactElement {
  const { t, language } = useTranslator();
  switch (state.stage) {
    case "idle":
      return (
        <Panel className="gap-4 p-5">
          <InfoRow
            icon="eye-outline"
            title={t("restore.previewFirstTitle")}
            body={t("restore.previewFirst")}
          />
          <InfoRow
            icon="shield-checkmark-outline"
            title={t("restore.keepsDataTitle")}
            body={t("restore.keepsData")}
          />
        </Panel>
      );
    case "checking":
      return <LoadingIndicator label={t("restore.checking")} />;
    case "rejected":
      return <Rejection {...state} />;
    case "preview":
      return <RestorePreview plan={state.plan} />;
    case "restoring": {
      const counts = {
        number: formatCount(state.writtenCount, language),
        total: formatCount(state.totalCount, language),
      };
      return (
        <Panel className="px-5 pb-6">
          <LoadingIndicator label={t("restore.progress", counts)} />
          <Meter fraction={state.writtenCount / Math.max(state.totalCount, 1)} hue="mint" />
        </Panel>
      );
    }
    case "writeFailed":
      return <Notice message={t("restore.writeFailed")} />;
    case "done":
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t("restore.doneTitle")}
          body={t("restore.doneBody")}
        />
      );
  }
}

function Rejection({ error }: Extract<RestoreState, { stage: "rejected" }>): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <Notice message={`${t(`restore.errors.${error.code}`)} ${t("restore.unchanged")}`} />
      {error.location !== "" && (
        <Panel className="gap-2 p-4">
          <AppText tone="secondary">{t("restore.exportAgain")}</AppText>
          <AppText selectable variant="small" tone="muted">
            {t("restore.location", { location: error.location })}
          </AppText>
        </Panel>
      )}
    </>
  );
}

function RestorePreview({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslator();
  const { sessions, pins, draft, replacedSessionCount, existingSessionCount, isDraftSkipped } = plan;
  const title = t(isRestorePlanEmpty(plan) ? "restore.nothingNew" : "restore.previewTitle");
  useAnnouncement(title);
  return (
    <Panel className="gap-3 p-5">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {isRestorePlanEmpty(plan) && <AppText tone="secondary">{t("restore.unchanged")}</AppText>}
      {sessions.length > 0 && (
        <InfoRow
          icon="time-outline"
          title={t("common.sessionCount", { count: sessions.length })}
          body={replacedSessionCount > 0 ? t("restore.replaced", { count: replacedSessionCount }) : undefined}
        />
      )}
      {draft !== null && <InfoRow icon="create-outline" title={t("restore.draft")} />}
      {pins.length > 0 && (
        <InfoRow icon="bookmark-outline" title={t("restore.pinCount", { count: pins.length })} />
      )}
      {existingSessionCount > 0 && (
        <InfoRow
          icon="checkmark-done-outline"
          body={t("restore.existing", { count: existingSessionCount })}
        />
      )}
      {isDraftSkipped && <InfoRow icon="information-circle-outline" body={t("restore.draftSkipped")} />}
    </Panel>
  );
}
