import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/services/ServicesContext";

/** Renders the ad slot's banner, and takes no space without one. */
export function AdBanner() {
  const { adSlot } = useServices();
  const [banner, setBanner] = useState<ReactNode>(null);
  useEffect(() => {
    // A slot that fails, as it does offline, is deliberately silent.
    adSlot.show().then(setBanner, () => setBanner(null));
    return () => adSlot.hide();
  }, [adSlot]);
  return banner;
}
