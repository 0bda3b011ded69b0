import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/screen/not-found-screen";

export default function UnmatchedRoute(): ReactElement {
  return <NotFoundScreen />;
}
