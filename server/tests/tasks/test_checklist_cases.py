from uuid import uuid4

from koridor.tasks.checklist import ChecklistAnswer, ChecklistItem, find_current_answer, is_failing
from tests.support.checks import build_checklist_item
from tests.support.shared_cases import parametrize_cases


@parametrize_cases("checklist-answers")
def test_current_answer(case):
    item = ChecklistItem(
        **build_checklist_item(case["kind"], minimum=case["minimum"], maximum=case["maximum"])
    )
    answers = [
        ChecklistAnswer(
            id=uuid4(),
            item_id=item.id,
            value=answer["value"],
            answered_by=uuid4(),
            answered_at=f"2027-01-04T08:0{answer['minute']}:00Z",
        )
        for answer in case["answers"]
    ]

    answer = find_current_answer(item, answers)

    value = answer and answer.value
    assert (value, is_failing(item, value)) == (case["expectedValue"], case["expectedFailing"])
