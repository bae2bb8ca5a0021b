from sqlalchemy import null, update

from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.evaluations.models import Evaluation

PERSONAL_DATA = PersonalData(
    sections={
        "evaluations": Section(Evaluation.staff_id),
        "writtenEvaluations": Section(Evaluation.evaluator_id, ("id", "period", "updated_at")),
    },
    erasures=[update(Evaluation).values(encrypted_comment=null())],
    text_sources=[TextSource(Evaluation.evaluator_id == STAFF_ID, [Evaluation.encrypted_comment])],
    impersonal_columns=[Evaluation.period],
)
