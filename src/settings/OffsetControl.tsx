import Slider from "@react-native-community/slider";
import { useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet, TextInput, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { getLevelUnit } from "@/i18n/numberFormatters";
import { parseDecimal } from "@/i18n/parseDecimal";
import { roundTo } from "@/series/numbers";
import { useMeterValue } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import { MAX_OFFSET_DB } from "@/store/settingsSchema";
import { layout } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { FONT_FAMILIES, RADII, SIZES, SPACING } from "@/ui/tokens";

const STEP_DB = 0.1;
/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

function parseOffset(text: string): number | null {
  const value = parseDecimal(text);
  return value !== null && Math.abs(value) <= MAX_OFFSET_DB ? roundTo(value, 1) : null;
}

function LiveReading() {
  const { t, formatLevel } = useLocalizer();
  const [weighting] = useSetting("freqWeighting");
  const levelDb = useMeterValue(({ sound }) => (sound.kind === "measuring" ? sound.reading.levelDb : null));
  if (levelDb === null) return <Text variant="caption">{t("settings.notMeasuring")}</Text>;
  return (
    <Text variant="caption">
      {t("settings.readsNow", { value: `${formatLevel(levelDb)} ${getLevelUnit(weighting)}` })}
    </Text>
  );
}

/** The calibration offset, set by steps, by a slider or by typing. */
export function OffsetControl() {
  const { t, formatOffset } = useLocalizer();
  const { colors, scheme } = useTheme();
  const [offsetDb, setStoredOffset] = useSetting("calibrationOffset");
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const typedOffsetDb = parseOffset(typedText ?? "");
  const shownOffsetDb = typedOffsetDb ?? offsetDb;

  const setOffset = (value: number) => {
    setTypedText(null);
    setIsInvalid(false);
    setStoredOffset(roundTo(value, 1));
  };
  const applyTypedText = () => {
    if (typedText === null) return;
    if (typedOffsetDb === null) setIsInvalid(true);
    else setOffset(typedOffsetDb);
  };
  // Android's back button hides the keyboard but leaves the field focused.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", applyTypedText);
    return () => subscription.remove();
  });

  return (
    <View style={styles.control}>
      <View style={layout.spread}>
        <Text variant="rowTitle">{t("settings.offset")}</Text>
        <LiveReading />
      </View>
      <Stepper
        decreaseLabel={t("settings.offsetDecrease")}
        increaseLabel={t("settings.offsetIncrease")}
        canDecrease={shownOffsetDb > -MAX_OFFSET_DB}
        canIncrease={shownOffsetDb < MAX_OFFSET_DB}
        onStep={(direction) => setOffset(shownOffsetDb + direction * STEP_DB)}
      >
        <View style={styles.entry}>
          <TextInput
            aria-label={t("settings.offsetEntry")}
            value={typedText ?? formatOffset(offsetDb)}
            onChangeText={setTypedText}
            onBlur={applyTypedText}
            keyboardType={SIGNED_KEYBOARD}
            keyboardAppearance={scheme}
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            style={[styles.input, { color: colors.text, borderColor: isInvalid ? colors.danger : colors.border }]}
          />
          <Text variant="control">dB</Text>
        </View>
      </Stepper>
      {isInvalid && <Notice message={t("settings.offsetInvalid")} />}
      <Slider
        accessibilityLabel={t("settings.offset")}
        // The slider takes a value of 0 for "unset", so its scale starts at 0 instead of passing through it.
        minimumValue={0}
        maximumValue={2 * MAX_OFFSET_DB}
        step={STEP_DB}
        value={offsetDb + MAX_OFFSET_DB}
        onValueChange={(position) => setOffset(position - MAX_OFFSET_DB)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm, paddingTop: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  input: {
    width: 124,
    height: 56,
    padding: 0,
    borderWidth: 1,
    borderRadius: RADII.field,
    fontFamily: FONT_FAMILIES.extraLight,
    fontSize: 36,
    textAlign: "center",
  },
  slider: { height: SIZES.touchTarget },
});
