import type { ReactElement } from "react";

import { LoadingIndicator } from "@/components/loading-indicator";
import { NotFoundScreen } from "@/components/screen/not-found-screen";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { useTranslator } from "@/i18n/use-translator";
import { useHistory } from "@/store/stores-provider";

/** For a session id that is not in memory: either history has not reached it yet, or it does not exist. */
export function MissingSessionScreen(): ReactElement {
  const { t } = useTranslator();
  const isLoading = useHistory((history) => history.isLoading);
  if (!isLoading) return <NotFoundScreen title={t("board.notFoundTitle")} body={t("board.notFoundBody")} />;
  return (
    <ScreenFrame>
      <ScreenBody header={<ScreenHeader />} isCentered>
        <LoadingIndicator label={t("board.loading")} />
      </ScreenBody>
    </ScreenFrame>
  );
}
