import { sum } from "d3-array";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { NO_VALUE } from "@/i18n/numberFormatters";
import type { Measurement } from "@/store/measurementSchema";
import type { MonitorRunSummary } from "@/store/monitorRunSchema";
import { SECONDS_PER_MINUTE } from "@/time/units";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { StatisticRow } from "@/ui/StatisticRow";
import { Text } from "@/ui/Text";
import { describeLimit, describeUnmeasured, getRunQuantity } from "./describeRun";
import { Timeline } from "./Timeline";

export function ReviewSummary({ run, drafts }: { run: MonitorRunSummary | null; drafts: readonly Measurement[] }) {
  const localizer = useLocalizer();
  const { t, formatNumber, formatMinutes } = localizer;
  const totalSec = Math.ceil(sum(drafts, (draft) => draft.durationSec));
  const total = totalSec < SECONDS_PER_MINUTE ? t("duration.seconds", { seconds: totalSec }) : formatMinutes(totalSec);
  const background = run && run.background !== null ? getRunQuantity(localizer, run, run.background) : null;
  const unmeasured = describeUnmeasured(localizer, run);

  return (
    <>
      {run?.hasReachedLimit && <Notice kind="info" message={describeLimit(localizer)} />}
      <Card>
        <StatisticRow
          isSmall
          statistics={[
            { label: t("review.incidents"), value: formatNumber(drafts.length) },
            { label: t("review.total"), value: total },
            {
              label: t("statistics.background"),
              value: background ? `${background.text} ${background.unit}` : NO_VALUE,
            },
          ]}
        />
        <Timeline run={run} drafts={drafts} />
        {unmeasured !== null && <Text variant="caption">{unmeasured}</Text>}
      </Card>
    </>
  );
}
