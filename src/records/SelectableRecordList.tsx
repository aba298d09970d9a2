import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ComponentProps, useMemo } from "react";
import { StyleSheet } from "react-native";
import type { Measurement } from "@/store/measurementSchema";
import { GroupedRow } from "@/ui/GroupedRow";
import { Icon } from "@/ui/Icon";
import { SPACING } from "@/ui/tokens";
import { useScrollReporting } from "@/ui/useScrollReporting";
import { RecordRow } from "./RecordRow";

interface SelectableRecordListProps extends Pick<FlashListProps<Measurement>, "ListHeaderComponent"> {
  records: readonly Measurement[];
  excludedIds: readonly string[];
  onChangeExcludedIds: (ids: string[]) => void;
  describeRow: (record: Measurement) => Pick<ComponentProps<typeof RecordRow>, "title" | "subtitle" | "quantity">;
}

/** Records with check marks, all selected except `excludedIds`. */
export function SelectableRecordList(props: SelectableRecordListProps) {
  const { records, excludedIds, onChangeExcludedIds, describeRow, ListHeaderComponent } = props;
  const scrollReporting = useScrollReporting();
  const excluded = useMemo(() => new Set(excludedIds), [excludedIds]);
  const toggleRecord = ({ id }: Measurement) =>
    onChangeExcludedIds(excluded.has(id) ? excludedIds.filter((other) => other !== id) : [...excludedIds, id]);

  return (
    <FlashList
      {...scrollReporting}
      data={records}
      extraData={excluded}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={ListHeaderComponent}
      renderItem={({ item, index }) => {
        const isSelected = !excluded.has(item.id);
        return (
          <GroupedRow isFirst={index === 0} isLast={index === records.length - 1}>
            <RecordRow
              record={item}
              role="checkbox"
              aria-checked={isSelected}
              leading={
                <Icon
                  name={isSelected ? "checked" : "unchecked"}
                  tone={isSelected ? "accent" : "textSecondary"}
                  size={24}
                />
              }
              onPress={() => toggleRecord(item)}
              {...describeRow(item)}
            />
          </GroupedRow>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
