import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  type Annotation,
  DETAIL_TAGS,
  EFFECTS,
  getNoteLength,
  MAX_NOTE_LENGTH,
  QUICK_TAGS,
  ROOMS,
  type Tag,
} from "@/store/measurementSchema";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { SPACING } from "@/ui/tokens";

interface AnnotationFieldsProps {
  annotation: Annotation;
  onChange: (annotation: Annotation) => void;
  startsExpanded: boolean;
}

/** The note and the quick tags, with the diary's details behind a button. */
export function AnnotationFields({ annotation, onChange, startsExpanded }: AnnotationFieldsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const { note, tags } = annotation;
  const noteLength = getNoteLength(note);
  const isTooLong = noteLength > MAX_NOTE_LENGTH;

  const toggleTag = (tag: Tag) =>
    onChange({ ...annotation, tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag] });
  const renderChoices = <Field extends "room" | "effect">(
    field: Field,
    options: readonly NonNullable<Annotation[Field]>[],
    getLabel: (option: NonNullable<Annotation[Field]>) => string,
  ) => (
    <>
      <SectionLabel>{t(`annotation.${field}`)}</SectionLabel>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={annotation[field] === option}
            onPress={() => onChange({ ...annotation, [field]: annotation[field] === option ? undefined : option })}
          />
        ))}
      </View>
    </>
  );

  return (
    <View style={styles.fields}>
      <TextField
        label={t("annotation.note")}
        placeholder={t("annotation.placeholder")}
        value={note}
        onChangeText={(text) => onChange({ ...annotation, note: text })}
        multiline
        error={isTooLong ? t("annotation.tooLong", { max: MAX_NOTE_LENGTH }) : undefined}
        accessory={
          <Text
            variant="axis"
            tone={isTooLong ? "danger" : "textSecondary"}
          >{`${noteLength} / ${MAX_NOTE_LENGTH}`}</Text>
        }
      />
      <View aria-label={t("annotation.tags")} style={[styles.chips, styles.tags]}>
        {[...QUICK_TAGS, ...(isExpanded ? DETAIL_TAGS : [])].map((tag) => (
          <Chip key={tag} label={t(`tag.${tag}`)} isSelected={tags.includes(tag)} onPress={() => toggleTag(tag)} />
        ))}
      </View>
      {isExpanded ? (
        <>
          {renderChoices("room", ROOMS, (room) => t(`room.${room}`))}
          {renderChoices("effect", EFFECTS, (effect) => t(`effect.${effect}`))}
        </>
      ) : (
        <Button
          label={t("annotation.addDetails")}
          icon="plus"
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  tags: { marginTop: SPACING.xs },
  expand: { alignSelf: "flex-start", paddingHorizontal: SPACING.xs },
});
