import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { AdSlot } from "@/services/types";

export class FakeAdSlot implements AdSlot {
  constructor(public behavior: "banner" | "empty" | "offline" | "slow") {}

  show(): Promise<ReactNode> {
    switch (this.behavior) {
      case "banner":
        return Promise.resolve(<View testID="ad-banner" style={styles.banner} />);
      case "empty":
        return Promise.resolve(null);
      case "offline":
        return Promise.reject(new Error("The ad network is unreachable."));
      case "slow":
        return new Promise(() => undefined);
    }
  }

  hide = (): void => undefined;
}

const styles = StyleSheet.create({ banner: { height: 50, backgroundColor: "#B8B8B8" } });
