import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { goBack } from "./goBack";

/** While `isGuarded`, turns an attempt to go back into `isAsking`. `leaveScreen` navigates without the question. */
export function useLeaveGuard(isGuarded: boolean) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setIsAsking(true);
  });

  return {
    isAsking,
    stayOnScreen: () => setIsAsking(false),
    leaveScreen: (navigate: () => void = goBack) => {
      if (isLeaving.current || !navigation.isFocused()) return;
      isLeaving.current = true;
      navigate();
    },
  };
}
