import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";

interface ProgressSliderProps {
  savedProgress: number;
  /** Differs from `savedProgress` during a drag. */
  progress: number;
  onDrag: (progress: number) => void;
  onCommit: (progress: number) => void;
}

const PROGRESS_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The slider draws nothing itself: its track and thumb cannot be styled alike on both platforms. */
function SliderTrack({ progress }: { progress: number }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-3 inset-y-0 justify-center">
      <View className="-mx-3">
        <ProgressBar ratio={progress / 100} />
      </View>
      <View
        className="absolute -ms-[13px] h-[26px] w-[26px] rounded-full border-[3px] border-on-brand bg-brand"
        style={{ start: `${progress}%` }}
      />
    </View>
  );
}

export function ProgressSlider({
  savedProgress,
  progress,
  onDrag,
  onCommit,
}: ProgressSliderProps): ReactElement {
  const { t } = useTranslation();

  function stepProgress({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? PROGRESS_STEP : -PROGRESS_STEP;
    onCommit(Math.min(Math.max(progress + step, 0), 100));
  }

  // A screen reader adjusts this view, since the native slider completes only after a touch.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepProgress}
      aria-label={t("tasks.progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress}
      className="-my-2.5"
    >
      <SliderTrack progress={progress} />
      <View aria-hidden>
        <Slider
          value={savedProgress}
          minimumValue={0}
          maximumValue={100}
          step={PROGRESS_STEP}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={{ height: 44, opacity: 0.02 }}
          onValueChange={onDrag}
          onSlidingComplete={onCommit}
        />
      </View>
    </View>
  );
}
