import { useLocalizer } from "@/i18n/LocaleProvider";
import { useDoseState, useMeterValue } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import type { StatusContext } from "./statusMessages";

export function useStatusContext(): StatusContext {
  const [standard] = useSetting("standard");
  return { localizer: useLocalizer(), meter: useMeterValue((state) => state), dose: useDoseState(), standard };
}
