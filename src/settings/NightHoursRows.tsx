import { useLocalizer } from "@/i18n/LocaleProvider";
import { useSetting } from "@/store/hooks";
import type { NightHours } from "@/time/nightHours";
import { MINUTES_PER_DAY } from "@/time/units";
import { Divider } from "@/ui/Divider";
import { FittedText } from "@/ui/FittedText";
import { Stepper } from "@/ui/Stepper";
import { SettingRow } from "./SettingRow";

const STEP_MINUTES = 30;

function BoundaryRow({ boundary, labelKey }: { boundary: keyof NightHours; labelKey: "nightStart" | "nightEnd" }) {
  const { t, formatMinuteOfDay } = useLocalizer();
  const [nightHours, setNightHours] = useSetting("nightHours");
  const getSteppedHours = (direction: -1 | 1): NightHours => ({
    ...nightHours,
    [boundary]: (nightHours[boundary] + direction * STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY,
  });
  const canStep = (direction: -1 | 1) =>
    getSteppedHours(direction).startMinute !== getSteppedHours(direction).endMinute;
  return (
    <SettingRow label={t(`settings.${labelKey}`)}>
      <Stepper
        decreaseLabel={t(`settings.${labelKey}Earlier`)}
        increaseLabel={t(`settings.${labelKey}Later`)}
        canDecrease={canStep(-1)}
        canIncrease={canStep(1)}
        onStep={(direction) => setNightHours(getSteppedHours(direction))}
      >
        <FittedText variant="smallStatistic">{formatMinuteOfDay(nightHours[boundary])}</FittedText>
      </Stepper>
    </SettingRow>
  );
}

export function NightHoursRows() {
  return (
    <>
      <BoundaryRow boundary="startMinute" labelKey="nightStart" />
      <Divider />
      <BoundaryRow boundary="endMinute" labelKey="nightEnd" />
    </>
  );
}
