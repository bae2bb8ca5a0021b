import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's back button calls `onPress`. The hook enabled last wins. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
