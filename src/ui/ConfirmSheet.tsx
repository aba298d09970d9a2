import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ButtonPair } from "./ButtonPair";
import { layout } from "./layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Default: "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called whenever the sheet should close, also just before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };
  const buttons = (
    <ButtonPair
      secondary={{ label: cancelLabel ?? t("common.cancel"), onPress: onClose }}
      primary={{ label: confirmLabel, variant: isDestructive ? "danger" : "primary", onPress: handleConfirm }}
    />
  );
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={layout.fill}>
        <Sheet title={title} footer={buttons} onDismiss={onClose}>
          {message !== undefined && (
            <Text tone="textSecondary" style={styles.message}>
              {message}
            </Text>
          )}
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ message: { marginHorizontal: SPACING.xs, marginBottom: SPACING.sm } });
