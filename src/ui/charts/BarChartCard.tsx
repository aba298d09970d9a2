import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Card } from "../Card";
import { layout } from "../layout";
import { Text } from "../Text";
import { Bars, type BarsProps } from "./Bars";
import { Scrubber } from "./Scrubber";

interface BarChartCardProps extends Pick<BarsProps, "bars" | "gap"> {
  title: string;
  /** Shown beside the title. `describeBar` replaces it for the bar under the finger. */
  caption: string;
  describeBar: (index: number) => string | undefined;
  /** The chart's summary for a screen reader. */
  summary: string;
  height: number;
  /** The labels under the bars. */
  children: ReactNode;
}

export function BarChartCard({ title, caption, describeBar, summary, bars, gap, height, children }: BarChartCardProps) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="sectionLabel" role="heading">
          {title}
        </Text>
        <Text variant="captionBold" tone="textSecondary">
          {selectedIndex === null ? caption : describeBar(selectedIndex)}
        </Text>
      </View>
      <View>
        <Scrubber label={summary} itemCount={bars.length} onScrub={setSelectedIndex} style={{ height }}>
          <Bars bars={bars} gap={gap} selectedIndex={selectedIndex} />
        </Scrubber>
        {children}
      </View>
    </Card>
  );
}
