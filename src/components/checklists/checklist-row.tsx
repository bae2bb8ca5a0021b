import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ChecklistAnswer, ChecklistItem, TaskRead } from "@/api/generated/api.schemas";
import { PassFailControl, ValueBox } from "@/components/checklists/answer-controls";
import { AnswerSheet } from "@/components/checklists/answer-sheet";
import { FaultBanner } from "@/components/checklists/fault-banner";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import {
  type AnswerValue,
  findAnswerFault,
  findCurrentAnswer,
  listItemAnswers,
} from "@/lib/tasks/checklist";
import { joinDetails } from "@/lib/text";

const ROW_CLASS = "min-h-11 flex-row items-center gap-3";

interface ItemProps {
  task: TaskRead;
  item: ChecklistItem;
}

/** The label, then who answered and when, then the values that were corrected. */
function ItemTexts({ task, item }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatAnswer, formatRange } = useChecklistFormatters();
  const { formatRecentTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const range = formatRange(item);
  const answer = findCurrentAnswer(item, task.answers);
  const earlierAnswers = listItemAnswers(item, task.answers).filter(
    ({ value }) => item.kind !== "tick" && value !== answer?.value,
  );
  const describeAuthor = ({ answeredBy, answeredAt }: ChecklistAnswer): string =>
    joinDetails(getStaffName(answeredBy), formatRecentTime(answeredAt, now));
  const captions = [
    range && t("checks.expected", { range }),
    answer && describeAuthor(answer),
    ...earlierAnswers
      .reverse()
      .map((earlier) =>
        joinDetails(
          t("history.previousValue", { value: formatAnswer(item, earlier.value) }),
          describeAuthor(earlier),
        ),
      ),
  ].filter(Boolean);

  return (
    <View className="flex-1">
      <Text>{item.label}</Text>
      {typeof answer?.value === "string" && <Text variant="strong">{answer.value}</Text>}
      {captions.length > 0 && (
        <Text variant="caption" color="content-secondary">
          {captions.join("\n")}
        </Text>
      )}
    </View>
  );
}

export function ChecklistRow({
  task,
  item,
  canAnswer,
}: ItemProps & { canAnswer: boolean }): ReactElement {
  const { t } = useTranslation();
  const { answerItem } = useTaskActions(task);
  const { formatAnswer } = useChecklistFormatters();
  const sheet = useSheet();
  const value = findCurrentAnswer(item, task.answers)?.value;
  const fault = findAnswerFault(item, value);
  const isAnswered = value !== undefined;
  const saveAnswer = (newValue: AnswerValue): Promise<boolean> => answerItem(item.id, newValue);
  const texts = <ItemTexts task={task} item={item} />;
  const emptyText = canAnswer ? t("checks.enter") : "—";

  return (
    <View className="gap-2 py-2">
      {item.kind === "tick" && (
        <Pressable
          role="checkbox"
          aria-checked={isAnswered}
          disabled={!canAnswer}
          onPress={() => saveAnswer(!isAnswered)}
          className={`${ROW_CLASS} active:opacity-60`}
        >
          <CheckMark isChecked={isAnswered} />
          {texts}
        </Pressable>
      )}
      {item.kind === "pass_fail" && (
        <View className={ROW_CLASS}>
          {texts}
          <PassFailControl
            label={item.label}
            value={value}
            isDisabled={!canAnswer}
            onChange={saveAnswer}
          />
        </View>
      )}
      {(item.kind === "number" || item.kind === "text") && (
        <>
          <Pressable
            role="button"
            disabled={!canAnswer}
            onPress={sheet.open}
            className={`${ROW_CLASS} active:opacity-60`}
          >
            {texts}
            {typeof value !== "string" && (
              <ValueBox
                text={isAnswered ? formatAnswer(item, value) : emptyText}
                isAnswered={isAnswered}
                isFailing={fault !== undefined}
              />
            )}
          </Pressable>
          <AnswerSheet {...sheet.props} item={item} value={value} onSubmit={saveAnswer} />
        </>
      )}
      {isAnswered && fault && <FaultBanner task={task} item={item} value={value} fault={fault} />}
    </View>
  );
}
