import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";

import type { ChecklistItem } from "@/api/generated/api.schemas";
import { findAnswerFault } from "@/lib/tasks/checklist";
import { useThemeColors } from "@/providers/theme-provider";

const HEIGHT = 88;
const INSET = 7;

export interface ReadingPoint {
  time: number;
  value: number;
}

interface ReadingChartProps {
  item: ChecklistItem;
  /** At least one, from the oldest. */
  points: ReadingPoint[];
  label: string;
}

/** A line over the band of the expected range. A value outside the band has a dot. */
export function ReadingChart({ item, points, label }: ReadingChartProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const bounds = [item.minimum, item.maximum].filter((bound) => bound !== null);
  const values = [...points.map(({ value }) => value), ...bounds];
  const times = points.map(({ time }) => time);

  function getFraction(value: number, domain: number[]): number {
    const span = Math.max(...domain) - Math.min(...domain);
    return span === 0 ? 0.5 : (value - Math.min(...domain)) / span;
  }
  const getX = (time: number): number => INSET + getFraction(time, times) * (width - 2 * INSET);
  const getY = (value: number): number =>
    HEIGHT - INSET - getFraction(value, values) * (HEIGHT - 2 * INSET);
  const bandTop = item.maximum === null ? 0 : getY(item.maximum);
  const bandBottom = item.minimum === null ? HEIGHT : getY(item.minimum);
  const markedPoints = points.filter(
    ({ value }, index) => index === points.length - 1 || findAnswerFault(item, value),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {bounds.length > 0 && (
            <Rect
              y={bandTop}
              width={width}
              height={bandBottom - bandTop}
              rx={8}
              fill={colors["success-tint"]}
            />
          )}
          <Polyline
            points={points.map(({ time, value }) => `${getX(time)},${getY(value)}`).join(" ")}
            fill="none"
            stroke={colors.content}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {markedPoints.map(({ time, value }) => (
            <Circle
              key={time}
              cx={getX(time)}
              cy={getY(value)}
              r={4.5}
              fill={findAnswerFault(item, value) ? colors.danger : colors.content}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
